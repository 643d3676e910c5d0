export interface SignIn {
  /** Asks the user to choose a Google account. Gives its ID token, or null if they backed out. */
  requestIdToken(): Promise<string | null>;
}
