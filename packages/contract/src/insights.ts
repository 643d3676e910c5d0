import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Team } from './matches.ts';
import { Count, IdParams, Side } from './primitives.ts';

/** A club's results and goals over some matches. */
export const Tally = v.object({
  played: Count,
  won: Count,
  drawn: Count,
  lost: Count,
  scored: Count,
  conceded: Count,
});
export type Tally = v.InferOutput<typeof Tally>;

/** Which of a club's matches a note counts. Meetings are those against this opponent. */
export const SCOPES = ['all', 'home', 'away', 'meetings'] as const;
export type Scope = (typeof SCOPES)[number];

/** What can be true of one match, from a club's side. A high-scoring one has three goals or more. */
export const TRAITS = [
  'won',
  'drawn',
  'lost',
  'unbeaten',
  'winless',
  'scored',
  'scoredTwice',
  'failedToScore',
  'conceded',
  'concededTwice',
  'cleanSheet',
  'bothScored',
  'highScoring',
  'lowScoring',
] as const;
export type Trait = (typeof TRAITS)[number];

/** Early is up to the 15th minute, and late is after the 75th. */
export const PERIODS = ['early', 'late', 'beforeBreak', 'afterBreak'] as const;
export type Period = (typeof PERIODS)[number];

export const GOAL_ENDS = ['scored', 'conceded'] as const;
export type GoalEnd = (typeof GOAL_ENDS)[number];

/** A fact about the club on `side`, which the app puts into words. */
const Note = v.variant('kind', [
  /** The trait held in `count` of the last `total` matches. */
  v.object({
    kind: v.literal('trend'),
    side: Side,
    scope: v.picklist(SCOPES),
    trait: v.picklist(TRAITS),
    count: Count,
    total: Count,
  }),
  /** `count` of the last `total` goals came in the period. */
  v.object({
    kind: v.literal('timing'),
    side: Side,
    goals: v.picklist(GOAL_ENDS),
    period: v.picklist(PERIODS),
    count: Count,
    total: Count,
  }),
  v.object({ kind: v.literal('record'), side: Side, scope: v.picklist(SCOPES), ...Tally.entries }),
  /** Told from the winner's side, if there was one. */
  v.object({
    kind: v.literal('lastMeeting'),
    side: Side,
    date: v.string(),
    scored: Count,
    conceded: Count,
  }),
]);
export type Note = v.InferOutput<typeof Note>;

const Insights = v.object({
  home: Team,
  away: Team,
  /** Most unusual first. */
  standouts: v.array(Note),
  /** Form, goal minutes and past meetings, where no standout has told them already. */
  background: v.array(Note),
});
export type Insights = v.InferOutput<typeof Insights>;

export const openInsights = endpoint({
  method: 'post',
  path: '/matches/:id/insights',
  summary: "Notes from the matches before this one. Counts the match once in a Free user's day",
  access: 'user',
  params: IdParams,
  response: Insights,
  errors: ['not_found', 'info_limit'],
});
