import type { MarketEstimate } from '@fmp/contract/estimates';
import { MARKET_IDS, MARKETS, type MarketId } from '@fmp/contract/markets';
import type { Pair } from '@fmp/contract/primitives';
import { liveChances } from '@fmp/model/live/live-chances';
import { type MarketLine, priceMarkets } from '@fmp/model/markets/price';
import { winningOutcomes } from '@fmp/model/markets/rules';
import { powerChances } from '@fmp/model/odds/margin';
import { RATING_CONSTANTS } from '@fmp/model/ratings/constants';
import { expectedGoals } from '@fmp/model/ratings/pre-match';
import { emptyState } from '@fmp/model/ratings/state';
import { walkForward } from '@fmp/model/ratings/walk-forward';
import { scoreDistribution } from '@fmp/model/scores/distribution';
import { Scorer, winnerBits } from '@fmp/model/scoring/scorer';
import type { MatchRecord } from '../ingest/match-record.ts';
import { tiesBetweenLeagues } from './cup-ties.ts';
import type { FinishedMatch } from './history.ts';
import { momentsOf, type Timeline } from './timelines.ts';

/** Our forecasts of some matches, and both ours and the bookmakers' of those that have odds. */
export interface Comparison {
  label: string;
  ours: Scorer;
  oursWithOdds: Scorer;
  odds: Scorer;
}

type Comparisons = Map<string, Comparison>;

export interface Backtest {
  markets: Map<MarketId, Comparison>;
  /** These three are of the match result. */
  leagues: Comparisons;
  groups: Comparisons;
  inPlay: Comparisons;
}

const SCORED_MINUTES = [15, 30, 45, 60, 75, 85];
const MAIN_LINES: Partial<Record<MarketId, number>> = {
  asianHandicap: -0.5,
  handicapResult: -1,
  totalGoals: 2.5,
  homeGoals: 1.5,
  awayGoals: 1.5,
};
const SCORED_LINES = MARKET_IDS.map(
  (market): MarketLine => ({
    market,
    line: MAIN_LINES[market] ?? MARKETS[market].lines[0] ?? null,
  }),
);

export const WITHOUT_LEAGUE_STRENGTH = { ...RATING_CONSTANTS, leagueVariance: 0, leagueDrift: 0 };

/** The expected goals of each match from a date on, from earlier dates only. */
export function forecastFrom(
  from: string,
  history: FinishedMatch[],
  constants = RATING_CONSTANTS,
): { match: FinishedMatch; goals: Pair }[] {
  const forecasts = [];
  for (const [match, preMatch] of walkForward(emptyState(), history, constants)) {
    if (match.date >= from) forecasts.push({ match, goals: expectedGoals(preMatch) });
  }
  return forecasts;
}

function opened<Key>(comparisons: Map<Key, Comparison>, key: Key, label: string): Comparison {
  const comparison = { label, ours: new Scorer(), oursWithOdds: new Scorer(), odds: new Scorer() };
  comparisons.set(key, comparison);
  return comparison;
}

const labelled = (comparisons: Comparisons, label: string) =>
  comparisons.get(label) ?? opened(comparisons, label, label);

function compare(comparison: Comparison, ours: number[], winners: number, odds?: number[]): void {
  comparison.ours.add(ours, winners);
  if (!odds) return;
  comparison.oursWithOdds.add(ours, winners);
  comparison.odds.add(odds, winners);
}

function oddsOn(market: MarketId, { odds }: MatchRecord): number[] | undefined {
  if (market === 'result') return odds && powerChances(odds.result);
  return market === 'totalGoals' ? odds?.total && powerChances(odds.total) : undefined;
}

function scoreInPlay(inPlay: Comparisons, timeline: Timeline, goals: Pair, winners: number): void {
  for (const moment of momentsOf(timeline, SCORED_MINUTES)) {
    const chances = liveChances(goals, moment);
    const labels = ['All minutes', `Minute ${moment.minute}`];
    if (moment.redCards[0] !== moment.redCards[1]) labels.push('With a side a man down');
    for (const label of labels) compare(labelled(inPlay, label), chances, winners);
  }
}

/** Prices each market's main line for each match, and scores it unless it was forfeited. */
export function scoreForecasts(
  forecasts: ReturnType<typeof forecastFrom>,
  onPriced?: (match: FinishedMatch, estimates: MarketEstimate[]) => void,
): Backtest {
  const backtest: Backtest = {
    markets: new Map(),
    leagues: new Map(),
    groups: new Map(),
    inPlay: new Map(),
  };
  const { markets, leagues, groups, inPlay } = backtest;
  const ties = tiesBetweenLeagues(forecasts.map(({ match }) => match.record));

  for (const { match, goals } of forecasts) {
    const { record, score, timeline } = match;
    const estimates = priceMarkets(scoreDistribution(goals), SCORED_LINES);
    onPriced?.(match, estimates);
    if (!match.result) continue;

    for (const { market, line, chances } of estimates) {
      const won = winningOutcomes(market, line, score);
      if (!won) continue;
      const winners = winnerBits(MARKETS[market].outcomes, won);
      const rows = [markets.get(market) ?? opened(markets, market, `${market} ${line ?? ''}`)];
      if (market === 'result') {
        const { key, name, country } = record.league;
        rows.push(leagues.get(key) ?? opened(leagues, key, `${country} ${name}`));
        if (ties.has(record)) rows.push(labelled(groups, 'Cup ties between leagues'));
        if (timeline) scoreInPlay(inPlay, timeline, goals, winners);
      }
      const odds = oddsOn(market, record);
      for (const row of rows) compare(row, chances, winners, odds);
    }
  }
  return backtest;
}
