export const matches = {
  sections: {
    matches: 'Matches',
    tracked: 'Tracked',
    leagues: 'Leagues',
  },
  filter: 'Filter',
  versus: '{{home}} v {{away}}',
  search: {
    open: 'Search teams',
    placeholder: 'Team',
    close: 'Close search',
  },
  counts: {
    label: 'Matches to show',
    today: '{{total}} Today',
    soon: '{{total}} Soon',
    live: '{{total}} Live',
  },
  empty: {
    today: {
      title: 'No matches on this day',
      hint: 'Try another date, or type in a match yourself.',
    },
    soon: {
      title: 'Nothing starts in the next hour',
      hint: 'Choose Today to see later matches.',
    },
    live: {
      title: 'No match is being played right now',
      hint: 'Choose Today to see results and later matches.',
    },
    search: {
      title: 'No such team here',
      hint: 'Check the spelling, or try another date.',
    },
  },
  short: {
    minute: '{{minute}}′',
    unscheduled: '–:–',
    live: 'Live',
    ht: 'HT',
    ft: 'FT',
    aet: 'AET',
    shootOut: 'Pens',
    postponed: 'Postp.',
    cancelled: 'Canc.',
  },
  long: {
    minute: 'Minute {{minute}}',
    unscheduled: 'Time to be confirmed',
    live: 'Live',
    ht: 'Half-time',
    ft: 'Full time',
    aet: 'After extra time',
    shootOut: 'After penalties',
    postponed: 'Postponed',
    cancelled: 'Cancelled',
  },
} as const;
