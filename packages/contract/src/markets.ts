import type { Tier } from './plans.ts';

export type MarketGroup = 'result' | 'goals' | 'halves';

interface Market {
  tier: Tier;
  group: MarketGroup;
  outcomes: readonly string[];
  /** A market without lines has the single line `null`. Handicaps are the home side's. */
  lines: readonly (number | null)[];
}

const NO_LINE = [null] as const;
const RESULT = ['home', 'draw', 'away'] as const;
const DOUBLE_CHANCE = ['homeOrDraw', 'homeOrAway', 'drawOrAway'] as const;
const OVER_UNDER = ['over', 'under'] as const;
const YES_NO = ['yes', 'no'] as const;
const TEAM_LINES = [0.5, 1.5, 2.5] as const;

/** Every market, in the order shown. */
export const MARKETS = {
  result: { tier: 'free', group: 'result', outcomes: RESULT, lines: NO_LINE },
  doubleChance: { tier: 'free', group: 'result', outcomes: DOUBLE_CHANCE, lines: NO_LINE },
  asianHandicap: {
    tier: 'free',
    group: 'result',
    outcomes: ['win', 'halfWin', 'push', 'halfLoss', 'loss'],
    lines: Array.from({ length: 25 }, (_, step) => step / 4 - 3),
  },
  handicapResult: { tier: 'premium', group: 'result', outcomes: RESULT, lines: [-2, -1, 1, 2] },
  resultAndTotal: {
    tier: 'vip',
    group: 'result',
    outcomes: ['homeOver', 'homeUnder', 'drawOver', 'drawUnder', 'awayOver', 'awayUnder'],
    lines: [2.5],
  },
  totalGoals: { tier: 'free', group: 'goals', outcomes: OVER_UNDER, lines: [1.5, 2.5, 3.5] },
  bothScore: { tier: 'free', group: 'goals', outcomes: YES_NO, lines: NO_LINE },
  goalBand: { tier: 'free', group: 'goals', outcomes: ['0-1', '2-3', '4-5', '6+'], lines: NO_LINE },
  awayGoals: { tier: 'premium', group: 'goals', outcomes: OVER_UNDER, lines: TEAM_LINES },
  homeGoals: { tier: 'vip', group: 'goals', outcomes: OVER_UNDER, lines: TEAM_LINES },
  firstHalfResult: { tier: 'free', group: 'halves', outcomes: RESULT, lines: NO_LINE },
  firstHalfGoals: { tier: 'free', group: 'halves', outcomes: OVER_UNDER, lines: [0.5, 1.5] },
  halfTimeFullTime: {
    tier: 'free',
    group: 'halves',
    outcomes: RESULT.flatMap((half) => RESULT.map((full) => `${half}/${full}` as const)),
    lines: NO_LINE,
  },
  homeScoresBothHalves: { tier: 'free', group: 'halves', outcomes: YES_NO, lines: NO_LINE },
  firstHalfDoubleChance: {
    tier: 'premium',
    group: 'halves',
    outcomes: DOUBLE_CHANCE,
    lines: NO_LINE,
  },
  secondHalfResult: { tier: 'vip', group: 'halves', outcomes: RESULT, lines: NO_LINE },
} as const satisfies Record<string, Market>;

export type MarketId = keyof typeof MARKETS;
export type Outcome<M extends MarketId = MarketId> = (typeof MARKETS)[M]['outcomes'][number];

export const MARKET_IDS = Object.keys(MARKETS) as MarketId[];

/** The scoreline table stops here, and its last cell means "this many or more". */
export const SCORELINE_CAP = 6;
