export const leagues = {
  title: 'League',
  search: 'Search leagues or countries',
  searchPlaceholder: 'League or country',
  starred: 'Starred',
  all: 'All leagues',
  starHint: 'Star a league to see its matches first',
  star: 'Star {{league}}, {{country}}',
  empty: {
    search: {
      title: 'No such league',
      hint: 'Check the spelling, or search by country.',
    },
    list: {
      title: 'No leagues yet',
      hint: 'They appear here with their first matches.',
    },
    table: {
      title: 'No table for this competition',
      hint: 'Knockout rounds have none. A league’s appears with its first fixtures.',
    },
    scorers: {
      title: 'No top scorers for this competition',
      hint: 'Look again after the next round. Not every league reports its scorers.',
    },
  },
  views: {
    table: 'Table',
    scorers: 'Top scorers',
  },
  season: 'Season {{years}}',
  group: 'Group {{name}}',
  computed:
    'Worked out from the results we have. Point deductions and the league’s own tie-breaks are not included.',
  short: {
    played: 'P',
    won: 'W',
    drawn: 'D',
    lost: 'L',
    difference: 'GD',
    points: 'Pts',
    form: 'Newest first',
    appearances: 'Apps',
    goals: 'Goals',
    assists: 'Ast',
  },
  long: {
    played: 'Played',
    won: 'Wins',
    drawn: 'Draws',
    lost: 'Defeats',
    difference: 'Goal difference',
    points: 'Points',
    form: 'Form',
    appearances: 'Appearances',
    goals: 'Goals',
    assists: 'Assists',
  },
  result: {
    win: 'Win',
    draw: 'Draw',
    loss: 'Defeat',
  },
} as const;
