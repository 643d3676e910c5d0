/** Who the public pages speak for. */
export interface Site {
  operator: string;
  email: string;
  /** Google's sign-in for the web, which the deletion page uses. */
  signIn: { clientId: string; script: string };
}
