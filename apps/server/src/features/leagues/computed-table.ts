import { formResult, type TableRow } from '@fmp/contract/league-facts';
import type { Team } from '@fmp/contract/matches';
import { SIDES } from '@fmp/contract/primitives';
import type { Row } from '../../db/database.ts';
import { type Goals, goalsOf, type ResultColumns, tally } from './tally.ts';

const FORM_LENGTH = 5;
/** More clubs than any league has. */
const MOST_CLUBS = 40;

type Fixture = ResultColumns & Pick<Row<'Match'>, 'homeTeamId' | 'awayTeamId' | 'status'>;

interface Club {
  team: Team;
  fixtures: number;
  results: Goals[];
}

/** In a league most clubs play about as often as the busiest. In a knockout most go out early. */
function isLeague(clubs: Club[]): boolean {
  const most = Math.max(0, ...clubs.map(({ fixtures }) => fixtures));
  const regulars = clubs.filter(({ fixtures }) => most - fixtures <= Math.max(1, most / 4));
  return clubs.length <= MOST_CLUBS && regulars.length > clubs.length / 2;
}

/**
 * Ranks by points, goal difference and goals scored, from a season's fixtures given newest first.
 * A knockout has no rows.
 */
export function computeTable(teams: Team[], fixtures: Fixture[]): TableRow[] {
  const byId = new Map<string, Club>(
    teams.map((team) => [team.id, { team, fixtures: 0, results: [] }]),
  );
  for (const fixture of fixtures) {
    for (const side of SIDES) {
      const club = byId.get(fixture[`${side}TeamId`]);
      if (!club) continue;
      const goals = goalsOf(fixture, side);
      club.fixtures++;
      if (goals && fixture.status === 'ft') club.results.push(goals);
    }
  }
  const clubs = [...byId.values()];
  if (!isLeague(clubs)) return [];

  return clubs
    .map(({ team, results }) => {
      const totals = tally(results);
      const form = results
        .slice(0, FORM_LENGTH)
        .map(({ scored, conceded }) => formResult(scored, conceded));
      return { team, ...totals, points: 3 * totals.won + totals.drawn, form };
    })
    .sort(
      (a, b) =>
        b.points - a.points ||
        b.scored - b.conceded - (a.scored - a.conceded) ||
        b.scored - a.scored ||
        a.team.name.localeCompare(b.team.name, 'en'),
    )
    .map((row, index) => ({ rank: index + 1, ...row }));
}
