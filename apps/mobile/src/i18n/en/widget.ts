export const widget = {
  title: 'Tracked',
  asOf: 'As of {{time}}',
  stale: 'Not updated since {{time}}',
  empty: 'Track a match in the app to see its score here.',
  locked: 'The widget is part of Premium and VIP. Tap to see the plans.',
  ended: 'Your plan has ended or renewed. Open the app to check it.',
} as const;
