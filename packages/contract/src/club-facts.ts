import * as v from 'valibot';
import { Position } from './match-facts.ts';

/** What is known of a club, as the feed stores it and Info shows it. */

export const SquadPlayer = v.object({
  name: v.string(),
  number: v.nullable(v.number()),
  age: v.nullable(v.number()),
  position: v.nullable(Position),
});
export type SquadPlayer = v.InferOutput<typeof SquadPlayer>;

/** A player's season so far. The rating is out of 10. */
export const PlayerRating = v.object({
  name: v.string(),
  position: v.nullable(Position),
  rating: v.number(),
  appearances: v.number(),
  goals: v.number(),
  assists: v.number(),
});
export type PlayerRating = v.InferOutput<typeof PlayerRating>;

export const Transfer = v.object({
  date: v.string(),
  player: v.string(),
  direction: v.picklist(['in', 'out']),
  otherClub: v.nullable(v.string()),
  kind: v.picklist(['transfer', 'free', 'loan', 'loanReturn', 'unknown']),
  fee: v.nullable(v.object({ amount: v.number(), currency: v.picklist(['EUR', 'GBP', 'USD']) })),
});
export type Transfer = v.InferOutput<typeof Transfer>;

export const Stadium = v.object({
  name: v.string(),
  city: v.nullable(v.string()),
  address: v.nullable(v.string()),
  capacity: v.nullable(v.number()),
  surface: v.nullable(v.picklist(['grass', 'artificial'])),
});
export type Stadium = v.InferOutput<typeof Stadium>;
