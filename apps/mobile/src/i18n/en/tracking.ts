export const tracking = {
  track: {
    short: 'Track',
    long: 'Track {{home}} v {{away}}',
  },
  untrack: {
    short: 'Untrack',
    long: 'Untrack {{home}} v {{away}}',
  },
  clearFinished: 'Clear finished',
  places: 'Tracking {{used}} of {{limit}}. Finished matches leave after {{hours}} hours.',
  empty: {
    title: 'You are not tracking any match',
    hint: 'Tap the bookmark beside a match to follow its score here and see every goal.',
  },
  limit: {
    title: 'Your tracked list is full',
    free: 'Free tracks {{free}} matches at a time. Upgrade to Premium to track {{paid}}, or choose one to replace.',
    paid: 'You can track {{paid}} matches at a time. Choose one to replace.',
  },
  goal: {
    title: 'GOAL!',
    spoken: 'Goal for {{club}}!',
  },
  correction: {
    title: 'Goal taken back',
    spoken: 'Goal taken back: {{club}}.',
  },
} as const;
