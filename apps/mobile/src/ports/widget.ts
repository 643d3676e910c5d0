type WidgetColorName = 'surface' | 'text' | 'muted' | 'primary' | 'live' | 'warning';

/** Colors as #RRGGBB. */
export type WidgetPalette = Record<WidgetColorName, string>;

export interface WidgetRow {
  /** The minute or status of a started match, or the date of an upcoming one. */
  clock: string;
  home: string;
  /** The kick-off time until there is a score. */
  score: string;
  away: string;
  /** Applies to `clock` and `score`. */
  scoreColor: WidgetColorName;
  accessibilityLabel: string;
  url: string;
}

export interface WidgetEntry {
  /** When it replaces the previous entry, in milliseconds since the epoch. */
  startsAt: number;
  title: string;
  /** States when the scores were last updated. */
  caption: string;
  captionColor: WidgetColorName;
  rows: WidgetRow[];
  /** Shown when `rows` is empty. */
  emptyMessage: string;
  /** The deep link for a tap outside the rows. Without it, the tap only opens the app. */
  url?: string;
}

/**
 * Everything the widget shows until the app next runs, already translated, so that native code only
 * renders it. WidgetSnapshot.kt and WidgetSnapshot.swift decode it from JSON.
 */
export interface WidgetSnapshot {
  palettes: Record<'light' | 'dark', WidgetPalette>;
  /** Sorted by `startsAt`, which is 0 in the first entry. */
  timeline: WidgetEntry[];
}

export interface Widget {
  show(snapshot: WidgetSnapshot): void;
  /** Deletes the snapshot. The widget then shows only the app's name. */
  clear(): void;
}
