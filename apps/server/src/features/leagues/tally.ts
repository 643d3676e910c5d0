import type { Tally } from '@fmp/contract/insights';
import type { Side } from '@fmp/contract/primitives';
import type { Row } from '../../db/database.ts';
import { pair } from '../matches/match-view.ts';

/** One match's score from a club's side. */
export interface Goals {
  scored: number;
  conceded: number;
}

export const RESULT_COLUMNS = ['ftHome', 'ftAway', 'etHome', 'etAway'] as const;
export type ResultColumns = Pick<Row<'Match'>, (typeof RESULT_COLUMNS)[number]>;

/** As in football's records, extra time counts and a shoot-out leaves the match a draw. */
export function goalsOf(row: ResultColumns, side: Side): Goals | undefined {
  const score = pair(row.etHome, row.etAway) ?? pair(row.ftHome, row.ftAway);
  if (!score) return undefined;
  const [home, away] = score;
  return side === 'home' ? { scored: home, conceded: away } : { scored: away, conceded: home };
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function tally(results: Goals[]): Tally {
  return {
    played: results.length,
    won: results.filter(({ scored, conceded }) => scored > conceded).length,
    drawn: results.filter(({ scored, conceded }) => scored === conceded).length,
    lost: results.filter(({ scored, conceded }) => scored < conceded).length,
    scored: sum(results.map(({ scored }) => scored)),
    conceded: sum(results.map(({ conceded }) => conceded)),
  };
}
