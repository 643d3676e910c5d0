import * as v from 'valibot';
import { Pair, Side } from './primitives.ts';

/** What happened in a match, as the feed stores it and Match detail shows it. */

const moment = {
  minute: v.number(),
  added: v.nullable(v.number()),
  /** For an own goal, the side that it counts for. */
  side: Side,
  player: v.nullable(v.string()),
  /** Who assisted a goal, or who went off as `player` came on. */
  otherPlayer: v.nullable(v.string()),
};

export const MatchEvent = v.variant('type', [
  v.object({ ...moment, type: v.literal('goal'), detail: v.picklist(['open', 'penalty', 'own']) }),
  v.object({
    ...moment,
    type: v.literal('card'),
    detail: v.picklist(['yellow', 'secondYellow', 'red']),
  }),
  v.object({ ...moment, type: v.picklist(['sub', 'missedPenalty']), detail: v.null() }),
  v.object({
    ...moment,
    type: v.literal('var'),
    detail: v.picklist([
      'goalCancelled',
      'goalConfirmed',
      'penaltyAwarded',
      'penaltyCancelled',
      'cardUpgraded',
      'cardCancelled',
      'review',
    ]),
  }),
]);
export type MatchEvent = v.InferOutput<typeof MatchEvent>;

export const Position = v.picklist(['goalkeeper', 'defender', 'midfielder', 'forward']);
export type Position = v.InferOutput<typeof Position>;

const LineupPlayer = v.object({
  name: v.string(),
  number: v.nullable(v.number()),
  position: v.nullable(Position),
  /** Row and column from 1: the keeper is in row 1, and column 1 is the team's own left. */
  grid: v.nullable(v.tuple([v.number(), v.number()])),
});

const Lineup = v.object({
  formation: v.nullable(v.string()),
  coach: v.nullable(v.string()),
  starters: v.array(LineupPlayer),
  substitutes: v.array(LineupPlayer),
});
export type Lineup = v.InferOutput<typeof Lineup>;

export const Lineups = v.object({ home: v.nullable(Lineup), away: v.nullable(Lineup) });
export type Lineups = v.InferOutput<typeof Lineups>;

/** In the order shown. Possession and pass accuracy run from 0 to 100. */
export const STATISTICS = [
  'xg',
  'possession',
  'shots',
  'shotsOnTarget',
  'shotsOffTarget',
  'shotsBlocked',
  'shotsInsideBox',
  'shotsOutsideBox',
  'corners',
  'saves',
  'passes',
  'passesAccurate',
  'passAccuracy',
  'fouls',
  'offsides',
  'yellowCards',
  'redCards',
] as const;
export type Statistic = (typeof STATISTICS)[number];

export const Statistics = v.object(v.entriesFromList(STATISTICS, v.optional(Pair)));
export type Statistics = v.InferOutput<typeof Statistics>;

/** From -1 (all away) to 1 (all home). A minute that nobody observed has no entry. */
export const Pressure = v.array(v.object({ minute: v.number(), value: v.number() }));
export type Pressure = v.InferOutput<typeof Pressure>;

export const AbsenceReason = v.picklist([
  'ankle',
  'back',
  'calf',
  'foot',
  'groin',
  'hamstring',
  'head',
  'hip',
  'knee',
  'muscle',
  'shoulder',
  'thigh',
  'injury',
  'illness',
  'fitness',
  'redCard',
  'yellowCards',
  'suspended',
  'internationalDuty',
  'personal',
  'other',
]);
export type AbsenceReason = v.InferOutput<typeof AbsenceReason>;

/** A player who is injured, suspended or otherwise unavailable for one match. */
export const Absence = v.object({
  side: Side,
  player: v.string(),
  doubtful: v.boolean(),
  reason: AbsenceReason,
});
export type Absence = v.InferOutput<typeof Absence>;
