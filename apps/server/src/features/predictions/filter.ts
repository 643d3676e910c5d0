import { type MarketEstimate, rounded } from '@fmp/contract/estimates';
import type { RankedMatch, Ranking } from '@fmp/contract/filter';
import { MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import type { MatchStatus } from '@fmp/contract/matches';
import { forecast } from '@fmp/model/forecast/forecast';
import { priceMarkets } from '@fmp/model/markets/price';
import { createBatchCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import type { DayBounds } from '../../time/local-day.ts';
import { readMatchIds } from '../matches/day.ts';
import { collectLeagues, type ListingReader } from '../matches/listings.ts';
import { readPreMatches } from '../ratings/stored-ratings.ts';

/** The matches of two full days, which covers today in every time zone. */
const MAX_PRICED_MATCHES = 2500;
const EXCLUDED_STATUSES: MatchStatus[] = ['postponed', 'cancelled'];

interface Question {
  market: MarketId;
  line?: number;
  outcome: Outcome;
}

type RankMatches = (
  question: Question,
  day: DayBounds,
) => Promise<Pick<Ranking, 'leagues' | 'matches'>>;

async function readEstimates(
  q: Queries,
  matchIds: string[],
): Promise<Map<string, MarketEstimate[]>> {
  const preMatches = await readPreMatches(q, matchIds);
  return new Map(
    [...preMatches].map(([id, preMatch]) => [id, priceMarkets(forecast(preMatch).distribution)]),
  );
}

function findProbability(estimates: MarketEstimate[], { market, line, outcome }: Question): number {
  const estimate = estimates.find((each) => each.market === market && each.line === (line ?? null));
  const outcomeIndex = (MARKETS[market].outcomes as readonly Outcome[]).indexOf(outcome);
  return rounded(estimate?.chances[outcomeIndex] ?? 0);
}

/** Prices from the ratings, as an analysis does, so matches that were never published rank too. */
export function createMatchRanker(
  { db, changes }: Pick<Services, 'db' | 'changes'>,
  readListings: ListingReader,
): RankMatches {
  const getEstimates = createBatchCache(
    changes,
    { max: MAX_PRICED_MATCHES, keyedBy: 'match', clearedBy: ['ratings'] },
    (matchIds) => readEstimates(db, matchIds),
  );

  return async (question, day) => {
    const [start, end] = [day.start.getTime(), day.end.getTime()];
    const listings = await readListings(await readMatchIds(db, { inPlayFrom: start, start, end }));
    const estimatesByIndex = await Promise.all(listings.map(({ match }) => getEstimates(match.id)));
    const priced = listings.flatMap(({ match, league }, index) => {
      const estimates = estimatesByIndex[index];
      if (!estimates || EXCLUDED_STATUSES.includes(match.status)) return [];
      const ranked: RankedMatch = { probability: findProbability(estimates, question), ...match };
      return { match: ranked, league };
    });
    // The sort is stable, so equal probabilities stay ordered by kick-off and then by id.
    priced.sort((a, b) => b.match.probability - a.match.probability);
    return { leagues: collectLeagues(priced), matches: priced.map(({ match }) => match) };
  };
}
