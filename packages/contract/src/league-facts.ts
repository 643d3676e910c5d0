import * as v from 'valibot';
import { Team } from './matches.ts';

/** A league's current season, as the feed stores it and Leagues and Info show it. */

export const FormResult = v.picklist(['win', 'draw', 'loss']);
export type FormResult = v.InferOutput<typeof FormResult>;

export function formResult(scored: number, conceded: number): FormResult {
  if (scored === conceded) return 'draw';
  return scored > conceded ? 'win' : 'loss';
}

const TableRow = v.object({
  rank: v.number(),
  team: Team,
  played: v.number(),
  won: v.number(),
  drawn: v.number(),
  lost: v.number(),
  scored: v.number(),
  conceded: v.number(),
  points: v.number(),
  /** Newest first. */
  form: v.array(FormResult),
});
export type TableRow = v.InferOutput<typeof TableRow>;

/** Rows stay in the order given, so the competition's own tie-breaks and deductions hold. */
export const Table = v.object({ group: v.nullable(v.string()), rows: v.array(TableRow) });
export type Table = v.InferOutput<typeof Table>;

export const Scorer = v.object({
  name: v.string(),
  team: Team,
  goals: v.number(),
  assists: v.number(),
  appearances: v.number(),
});
export type Scorer = v.InferOutput<typeof Scorer>;
