import { MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import { resultIndex } from '../scores/grid.ts';
import {
  BOTH_RESULTS,
  FIRST_HALF,
  type FinalScore,
  FULL_TIME,
  HOME_GOALS_BY_HALF,
  SECOND_HALF,
  type View,
} from './views.ts';

interface Rule<M extends MarketId> {
  view: View;
  /** What wins when the view shows these two counts. A market without lines is given 0. */
  wins(first: number, second: number, line: number): Outcome<M>[];
}

const result = (home: number, away: number) => MARKETS.result.outcomes[resultIndex(home, away)];
const overUnder = (goals: number, line: number) => (goals > line ? 'over' : 'under');
const bothPositive = (first: number, second: number) => (first > 0 && second > 0 ? 'yes' : 'no');

const DOUBLE_CHANCES: Record<Outcome<'result'>, Outcome<'doubleChance'>[]> = {
  home: ['homeOrDraw', 'homeOrAway'],
  draw: ['homeOrDraw', 'drawOrAway'],
  away: ['homeOrAway', 'drawOrAway'],
};

/** A quarter line is half on each neighbouring line, so a quarter-goal margin decides only half. */
function asianHandicap(margin: number): Outcome<'asianHandicap'> {
  if (margin === 0) return 'push';
  if (Math.abs(margin) === 0.25) return margin > 0 ? 'halfWin' : 'halfLoss';
  return margin > 0 ? 'win' : 'loss';
}

function goalBand(goals: number): Outcome<'goalBand'> {
  return MARKETS.goalBand.outcomes[Math.floor(goals / 2)] ?? '6+';
}

/** The one rule of each market, which both prices and settles it. */
export const RULES: { [M in MarketId]: Rule<M> } = {
  result: { view: FULL_TIME, wins: (home, away) => [result(home, away)] },
  doubleChance: { view: FULL_TIME, wins: (home, away) => DOUBLE_CHANCES[result(home, away)] },
  asianHandicap: {
    view: FULL_TIME,
    wins: (home, away, line) => [asianHandicap(home + line - away)],
  },
  handicapResult: { view: FULL_TIME, wins: (home, away, line) => [result(home + line, away)] },
  resultAndTotal: {
    view: FULL_TIME,
    wins: (home, away, line) => [`${result(home, away)}${home + away > line ? 'Over' : 'Under'}`],
  },
  totalGoals: { view: FULL_TIME, wins: (home, away, line) => [overUnder(home + away, line)] },
  bothScore: { view: FULL_TIME, wins: (home, away) => [bothPositive(home, away)] },
  goalBand: { view: FULL_TIME, wins: (home, away) => [goalBand(home + away)] },
  awayGoals: { view: FULL_TIME, wins: (_home, away, line) => [overUnder(away, line)] },
  homeGoals: { view: FULL_TIME, wins: (home, _away, line) => [overUnder(home, line)] },
  firstHalfResult: { view: FIRST_HALF, wins: (home, away) => [result(home, away)] },
  firstHalfGoals: { view: FIRST_HALF, wins: (home, away, line) => [overUnder(home + away, line)] },
  halfTimeFullTime: {
    view: BOTH_RESULTS,
    wins: (half, full) =>
      MARKETS.halfTimeFullTime.outcomes.filter((_, index) => index === half * 3 + full),
  },
  homeScoresBothHalves: {
    view: HOME_GOALS_BY_HALF,
    wins: (first, second) => [bothPositive(first, second)],
  },
  firstHalfDoubleChance: {
    view: FIRST_HALF,
    wins: (home, away) => DOUBLE_CHANCES[result(home, away)],
  },
  secondHalfResult: { view: SECOND_HALF, wins: (home, away) => [result(home, away)] },
};

/** The outcomes that came true, or undefined while a half-time score that it needs is missing. */
export function winningOutcomes(
  market: MarketId,
  line: number | null,
  score: FinalScore,
): Outcome[] | undefined {
  const rule = RULES[market];
  const counts = rule.view.read(score);
  return counts ? rule.wins(counts[0], counts[1], line ?? 0) : undefined;
}
