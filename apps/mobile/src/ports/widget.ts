export type WidgetTone = 'surface' | 'text' | 'muted' | 'primary' | 'live' | 'drawn';

export interface WidgetRow {
  clock: string;
  home: string;
  /** The kick-off time until there is a score. */
  score: string;
  away: string;
  /** Of the clock and the score. */
  tone: WidgetTone;
  spoken: string;
  url: string;
}

export interface WidgetFace {
  /** When it replaces the face before it, in milliseconds since the epoch. */
  from: number;
  title: string;
  note: string;
  noteTone: WidgetTone;
  rows: WidgetRow[];
  /** Shown when there are no rows. */
  message: string;
  /** Where a tap outside the rows leads. Without one, it just opens the app. */
  url?: string;
}

/**
 * All that the widget will show until the app next runs, so that native code decides and words
 * nothing. TrackedWidget.kt and Snapshot.swift read it as JSON.
 */
export interface WidgetSnapshot {
  /** As #RRGGBB. */
  colours: Record<'light' | 'dark', Record<WidgetTone, string>>;
  /** In order of time. The first is from 0. */
  faces: WidgetFace[];
}

export interface Widget {
  show(snapshot: WidgetSnapshot): void;
  /** Leaves only the app's name. */
  clear(): void;
}
