import { CAUSES, type Engine, type Forecast } from '@fmp/contract/analyses';
import { type ResultChances, rounded } from '@fmp/contract/estimates';
import { completeOdds, type TypedOdds } from '@fmp/contract/odds';
import { type Pair, SIDES } from '@fmp/contract/primitives';
import { forecast } from '@fmp/model/forecast/forecast';
import type { Edits } from '@fmp/model/forecast/rows';
import { priceMarkets } from '@fmp/model/markets/price';
import { forecastFromOdds } from '@fmp/model/odds/odds-engine';
import { type PreMatch, thinHistory } from '@fmp/model/ratings/pre-match';
import type { ScoreDistribution } from '@fmp/model/scores/distribution';
import { resultChances } from '@fmp/model/scores/grid';
import { topScorelines } from '@fmp/model/scores/scorelines';
import { ApiError } from '../../http/api-error.ts';

function roundedResult([home, draw, away]: ResultChances): ResultChances {
  return [rounded(home), rounded(draw), rounded(away)];
}

function priced(
  engine: Engine,
  { expectedGoals, distribution }: { expectedGoals: Pair; distribution: ScoreDistribution },
): Forecast {
  return {
    engine,
    result: roundedResult(resultChances(distribution)),
    expectedGoals: [rounded(expectedGoals[0]), rounded(expectedGoals[1])],
    thinHistory: [],
    markets: priceMarkets(distribution).map((estimate) => ({
      ...estimate,
      chances: estimate.chances.map(rounded),
    })),
    scorelines: topScorelines(distribution).map((score) => ({
      ...score,
      probability: rounded(score.probability),
    })),
  };
}

export function statisticalForecast(preMatch: PreMatch, edits?: Edits): Forecast {
  const { explanation, ...scores } = forecast(preMatch, edits);
  for (const cause of CAUSES) explanation[cause] = roundedResult(explanation[cause]);
  const isThin = thinHistory(preMatch);
  return {
    ...priced('stat', scores),
    explanation,
    thinHistory: SIDES.filter((side) => isThin[side]),
  };
}

const uneditedForecasts = new WeakMap<PreMatch, Forecast>();

/** Computed once per cached `preMatch`. Callers share the result and must not mutate it. */
export function getUneditedForecast(preMatch: PreMatch): Forecast {
  const result = uneditedForecasts.get(preMatch) ?? statisticalForecast(preMatch);
  uneditedForecasts.set(preMatch, result);
  return result;
}

export function oddsForecast(typed: TypedOdds): Forecast {
  const odds = completeOdds(typed);
  if ('code' in odds)
    throw new ApiError(odds.code, { field: 'body.odds', detail: `The ${odds.set} odds` });
  return priced('odds', forecastFromOdds(odds));
}
