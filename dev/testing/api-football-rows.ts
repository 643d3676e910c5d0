import type { Pair } from '@fmp/contract/primitives';
import type { FixtureRow } from './api-football-server.ts';

/** Made-up rows in API-Football's shapes. Unless told otherwise, club 1 hosts club 2 in league 39. */

export function team(id: number): { id: number; name: string } {
  return { id, name: `Club ${id}` };
}

interface LeagueSketch {
  id?: number;
  name?: string;
  type?: string;
  /** The last is the current one. */
  seasons?: number[];
  covered?: boolean;
}

export function leagueRow({
  id = 39,
  name = `League ${id}`,
  type = 'League',
  seasons = [2026],
  covered = true,
}: LeagueSketch = {}): object {
  const flags = (...names: string[]) => Object.fromEntries(names.map((flag) => [flag, covered]));
  const coverage = {
    fixtures: flags('events', 'lineups', 'statistics_fixtures', 'statistics_players'),
    ...flags('standings', 'players', 'top_scorers', 'injuries', 'odds'),
  };
  return {
    league: { id, name, type },
    country: { name: 'England' },
    seasons: seasons.map((year) => ({ year, current: year === seasons.at(-1), coverage })),
  };
}

export interface FixtureSketch extends Pick<FixtureRow, 'events' | 'lineups'> {
  id?: number;
  league?: number;
  season?: number;
  teams?: Pair;
  kickoff?: string | number;
  status?: string;
  elapsed?: number;
  extra?: number;
  venue?: number;
  goals?: Pair;
  halftime?: Pair;
  fulltime?: Pair;
  extratime?: Pair;
  penalty?: Pair;
  /** Both sides' values by the provider's label. */
  statistics?: Record<string, [unknown, unknown]>;
}

export function fixtureRow(sketch: FixtureSketch = {}): FixtureRow {
  const { id = 1, league = 39, season = 2026, teams = [1, 2], statistics, venue } = sketch;
  const score = (pair?: Pair) => ({ home: pair?.[0] ?? null, away: pair?.[1] ?? null });
  const row = {
    fixture: {
      id,
      timestamp: new Date(sketch.kickoff ?? '2027-01-09T15:00:00Z').getTime() / 1000,
      venue: { id: venue ?? null, name: venue ? `Ground ${venue}` : null },
      status: {
        short: sketch.status ?? 'NS',
        elapsed: sketch.elapsed ?? null,
        extra: sketch.extra ?? null,
      },
    },
    league: { id: league, name: `League ${league}`, country: 'England', season },
    teams: { home: team(teams[0]), away: team(teams[1]) },
    goals: score(sketch.goals ?? sketch.fulltime),
    score: {
      halftime: score(sketch.halftime),
      fulltime: score(sketch.fulltime),
      extratime: score(sketch.extratime),
      penalty: score(sketch.penalty),
    },
    events: sketch.events ?? [],
    lineups: sketch.lineups ?? [],
    statistics: statistics
      ? teams.map((club, side) => ({
          team: team(club),
          statistics: Object.entries(statistics).map(([type, values]) => ({
            type,
            value: values[side],
          })),
        }))
      : [],
  };
  return row;
}

function person(id?: number): object {
  return { id: id ?? null, name: id ? `Player ${id}` : null };
}

interface EventSketch {
  club?: number;
  extra?: number;
  player?: number;
  assist?: number;
  comments?: string;
}

export function eventRow(
  elapsed: number,
  type: string,
  detail: string | null,
  { club = 1, extra, player = 9, assist, comments }: EventSketch = {},
): object {
  return {
    time: { elapsed, extra: extra ?? null },
    team: team(club),
    player: person(player),
    assist: person(assist),
    type,
    detail,
    comments: comments ?? null,
  };
}

export function lineupRow(club: number, starters: number[]): object {
  return {
    team: team(club),
    formation: null,
    coach: person(),
    startXI: starters.map((id) => ({
      player: { ...person(id), number: id, pos: 'F', grid: null },
    })),
    substitutes: [],
  };
}

/** One table, of clubs with their points and goals, in the order given. Each has won ten of ten. */
export function standingsRow(rows: { club: number; points: number; goals: number }[]): object {
  const table = rows.map(({ club, points, goals }, index) => ({
    rank: index + 1,
    team: team(club),
    points,
    group: 'League',
    form: 'WWWWW',
    all: { played: 10, win: 10, draw: 0, lose: 0, goals: { for: goals, against: 0 } },
  }));
  return { league: { standings: [table] } };
}

/** Each bookmaker's odds on home, draw and away. */
export function oddsRow(...bookmakers: number[][]): object {
  const bet = (odds: number[]) => ({
    id: 1,
    values: ['Home', 'Draw', 'Away'].map((value, index) => ({ value, odd: String(odds[index]) })),
  });
  return { bookmakers: bookmakers.map((odds) => ({ bets: [bet(odds)] })) };
}
