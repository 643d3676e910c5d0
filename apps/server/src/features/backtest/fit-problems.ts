import type { Pair } from '@fmp/contract/primitives';
import { LIVE_CONSTANTS, type LiveConstants } from '@fmp/model/live/constants';
import { liveChances } from '@fmp/model/live/live-chances';
import { type MarketLine, priceMarkets } from '@fmp/model/markets/price';
import { powerChances } from '@fmp/model/odds/margin';
import { RATING_CONSTANTS, type RatingConstants } from '@fmp/model/ratings/constants';
import { LOW_SCORE_DEPENDENCE, scoreDistribution } from '@fmp/model/scores/distribution';
import type { Problem } from '@fmp/model/scoring/least-squares';
import { forecastFrom } from './backtest.ts';
import { type FinishedMatch, goalsOnly, teaching, withoutOdds } from './history.ts';
import { momentsOf } from './timelines.ts';

type PreMatchConstants = RatingConstants & { lowScoreDependence: number };
type Name = keyof PreMatchConstants;

const IN_USE: PreMatchConstants = { ...RATING_CONSTANTS, lowScoreDependence: LOW_SCORE_DEPENDENCE };
const HELD: Name[] = ['xgWeight', 'leagueVariance', 'leagueDrift'];

/** A match's own odds say nearly what its result does, with far less luck, so they weigh most. */
const ODDS_IN_TARGET = 0.85;
const SHORT_HISTORY_SEASONS = 3;
const FITTED_MINUTES = Array.from({ length: 17 }, (_, step) => 5 + 5 * step).concat(89);
const FITTED_LINES: MarketLine[] = [
  { market: 'result', line: null },
  { market: 'totalGoals', line: 2.5 },
];

// Squared error in the chances of a home win and of an away win is the ranked probability score.
function homeAwayOver(goals: Pair, dependence: number): number[] {
  const [result, total] = priceMarkets(scoreDistribution(goals, dependence), FITTED_LINES);
  return [result?.chances[0] ?? 0, result?.chances[2] ?? 0, total?.chances[0] ?? 0];
}

function targetsOf({ score, record: { odds } }: FinishedMatch): number[] {
  const [home, away] = score.ft;
  const blend = (happened: boolean, chance = Number(happened)) =>
    ODDS_IN_TARGET * chance + (1 - ODDS_IN_TARGET) * Number(happened);
  const chances = odds && powerChances(odds.result);
  return [
    blend(home > away, chances?.[0]),
    blend(home < away, chances?.[2]),
    blend(home + away > 2.5, odds?.total && powerChances(odds.total)[0]),
  ];
}

function preMatchProblem(
  histories: FinishedMatch[][],
  free: Name[],
  from: string,
): Problem<PreMatchConstants> {
  return {
    start: IN_USE,
    free,
    targets: histories.flat().flatMap((match) => (match.date >= from ? targetsOf(match) : [])),
    predict: (constants) =>
      histories
        .flatMap((history) => forecastFrom(from, history, constants))
        .flatMap(({ goals }) => homeAwayOver(goals, constants.lowScoreDependence)),
  };
}

/** The match in a world of its own, whose ratings know nothing of the other worlds. */
function apart(match: FinishedMatch, world: string | number): FinishedMatch {
  const { league, home, away } = match;
  return {
    ...match,
    league: `${league} ${world}`,
    home: `${home} ${world}`,
    away: `${away} ${world}`,
  };
}

/** The constants must suit poorer data too, so the history is also seen with parts taken away. */
export function ratingsProblem(history: FinishedMatch[]): Problem<PreMatchConstants> {
  const short = (match: FinishedMatch) =>
    apart(match, Math.floor(match.record.season / SHORT_HISTORY_SEASONS));
  const resultOddsOnly = teaching(({ goals, odds }) => ({
    goals,
    odds: odds && { result: odds.result },
  }));
  const histories = [
    history,
    history.map(goalsOnly),
    history.map(withoutOdds).map(short),
    history.map(resultOddsOnly).map((match) => apart(match, match.league)),
  ];
  const free = (Object.keys(IN_USE) as Name[]).filter((name) => !HELD.includes(name));
  return preMatchProblem(histories, free, '');
}

export function xgProblem(history: FinishedMatch[]): Problem<PreMatchConstants> | undefined {
  const first = history.find(({ result }) => result?.xg);
  return first && preMatchProblem([history, history.map(withoutOdds)], ['xgWeight'], first.date);
}

export function inPlayProblem(history: FinishedMatch[]): Problem<LiveConstants> {
  const moments = forecastFrom('', history).flatMap(({ match: { timeline, score }, goals }) =>
    timeline ? momentsOf(timeline, FITTED_MINUTES).map((state) => ({ goals, state, score })) : [],
  );
  return {
    start: LIVE_CONSTANTS,
    free: Object.keys(LIVE_CONSTANTS) as (keyof LiveConstants)[],
    targets: moments.flatMap(({ goals, state, score }) =>
      liveChances(goals, { ...state, score: score.ft, finished: true }),
    ),
    predict: (constants) =>
      moments.flatMap(({ goals, state }) => liveChances(goals, state, constants)),
  };
}
