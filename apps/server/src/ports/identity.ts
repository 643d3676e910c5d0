export interface Identity {
  /** The account that an ID token proves, or null for a bad token. Throws if it cannot tell. */
  subjectOf(idToken: string, now: Date): Promise<string | null>;
}
