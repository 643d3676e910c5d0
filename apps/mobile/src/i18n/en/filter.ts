export const filter = {
  line: 'Line',
  outcome: 'Outcome',
  notStarted: 'Not started only',
  empty: {
    all: {
      title: 'No matches today',
      hint: 'The ranking returns with the next day’s matches.',
    },
    notStarted: {
      title: 'All of today’s matches have started',
      hint: 'Turn the switch off to see them.',
    },
  },
  method: 'The Statistical engine’s chances before kick-off, for 90 minutes.',
  locked: {
    title: 'Today’s matches, ranked by chance',
    hint: 'Choose an outcome, such as a home win or over 2.5 goals, and see where it is likeliest. The Filter is part of VIP and uses none of your analyses.',
  },
} as const;
