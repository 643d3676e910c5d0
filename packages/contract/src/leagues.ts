import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Scorer, Table } from './league-facts.ts';
import { League } from './matches.ts';
import { IdParams } from './primitives.ts';

/** The years in which a season starts and, as far as its fixtures show, ends. */
const Season = v.object({ from: v.number(), to: v.number() });
export type Season = v.InferOutput<typeof Season>;

export const Standings = v.object({
  season: Season,
  /** Worked out from results, so without the competition's deductions and own tie-breaks. */
  computed: v.boolean(),
  tables: v.array(Table),
});
export type Standings = v.InferOutput<typeof Standings>;

export const listLeagues = endpoint({
  method: 'get',
  path: '/leagues',
  summary: 'Every stored league',
  access: 'user',
  response: v.object({ leagues: v.array(League) }),
  conditional: true,
});

export const getLeague = endpoint({
  method: 'get',
  path: '/leagues/:id',
  summary: "The tables and top scorers of a league's newest season",
  access: 'user',
  params: IdParams,
  response: v.object({ league: League, standings: Standings, scorers: v.array(Scorer) }),
  errors: ['not_found'],
});

export const listStars = endpoint({
  method: 'get',
  path: '/me/leagues',
  summary: "The caller's starred leagues",
  access: 'user',
  response: v.object({ leagueIds: v.array(v.string()) }),
});

export const starLeague = endpoint({
  method: 'put',
  path: '/me/leagues/:id',
  summary: 'Give a league a star, or take it away',
  access: 'user',
  params: IdParams,
  body: v.object({ starred: v.boolean() }),
  errors: ['not_found'],
});
