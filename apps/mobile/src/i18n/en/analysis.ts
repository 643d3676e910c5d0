export const analysis = {
  analyse: 'Analyse',
  past: {
    title: 'Your analyses',
  },
  typed: {
    title: 'Type in a match',
    detail: 'Analyse any two teams from their recent scores',
  },
} as const;
