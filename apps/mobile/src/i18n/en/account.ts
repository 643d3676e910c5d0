export const account = {
  welcome: {
    chances: 'See how likely each outcome of a match is, and why.',
    live: 'Follow the score and the chances live.',
    record: 'Check how often we were right, misses included.',
  },
  signIn: {
    adult: 'I am 18 or over',
    google: 'Sign in with Google',
    terms: 'For adults, and for information and entertainment only. Estimates can be wrong.',
    keepTitle: 'Keep your account?',
    keep: 'Keep my account',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this phone?',
    signOutMessage:
      'Your reminders and offline copies are removed from it. Your credits and analyses stay in your account.',
  },
} as const;
