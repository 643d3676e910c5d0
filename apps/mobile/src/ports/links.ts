/** Addresses by which a reminder or the widget opens the app. */
export interface Links {
  /** The one that launched the app, if any. */
  initial: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => () => void;
}
