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

/** These clubs' seasons, counting only their matches against one another. */
function clubsAmong(teams: Team[], fixtures: Fixture[]): Club[] {
  const byId = new Map<string, Club>(
    teams.map((team) => [team.id, { team, fixtures: 0, results: [] }]),
  );
  for (const fixture of fixtures) {
    const home = byId.get(fixture.homeTeamId);
    const away = byId.get(fixture.awayTeamId);
    if (!home || !away) continue;
    for (const side of SIDES) {
      const club = { home, away }[side];
      const goals = goalsOf(fixture, side);
      club.fixtures++;
      if (goals && fixture.status === 'ft') club.results.push(goals);
    }
  }
  return [...byId.values()];
}

/**
 * In a league most clubs play about as often as the busiest, where a knockout has no such members.
 * A club with very few matches is a guest from another division, there for a play-off.
 */
function membersOf(clubs: Club[]): Team[] {
  const most = Math.max(0, ...clubs.map(({ fixtures }) => fixtures));
  const regulars = clubs.filter(({ fixtures }) => most - fixtures <= Math.max(1, most / 4));
  if (clubs.length > MOST_CLUBS || regulars.length <= clubs.length / 2) return [];
  return clubs.filter(({ fixtures }) => fixtures > most / 5).map(({ team }) => team);
}

/** Ranks by points, goal difference and goals scored, from a season's fixtures given newest first. */
export function computeTable(teams: Team[], fixtures: Fixture[]): TableRow[] {
  return clubsAmong(membersOf(clubsAmong(teams, fixtures)), fixtures)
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
