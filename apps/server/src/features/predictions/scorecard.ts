import type { MarketId } from '@fmp/contract/markets';
import type { Match } from '@fmp/contract/matches';
import type { Scorecard, ScorecardEntry } from '@fmp/contract/record';
import { createCache } from '../../db/cache.ts';
import type { Queries, Row } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import type { DayBounds } from '../../time/local-day.ts';
import { compareKickoffs, type ListingReader } from '../matches/listings.ts';

const MAX_CACHED_SCORECARDS = 32;

export interface RecordedLine {
  market: MarketId;
  /** Left out for a market without lines, and for the Asian handicap. */
  line?: number;
}

type Prediction = Row<'PublishedPrediction'> & { sample: boolean };

interface ShownPredictions {
  sample: boolean;
  byMatchId: Map<string, Prediction>;
}

const isDecided = ({ settled }: Prediction) => settled === 'hit' || settled === 'miss';

/** Those that were made before kick-off, oldest first. */
async function readPredictions(
  q: Queries,
  { market, line }: RecordedLine,
  { start, end }: DayBounds,
): Promise<Prediction[]> {
  const publications = await q.orm.public.Publication.select('sample', 'publishedAt', 'kickoffAt')
    .where((row) => row.kickoffAt.gte(start))
    .where((row) => row.kickoffAt.lt(end))
    .include('predictions', (all) => all.where(line === undefined ? { market } : { market, line }))
    .orderBy((row) => row.publishedAt.asc())
    .all();
  return publications
    .filter(({ publishedAt, kickoffAt }) => publishedAt < kickoffAt)
    .flatMap(({ sample, predictions }) => predictions.map((one) => ({ ...one, sample })));
}

function entryOf(match: Match, prediction: Prediction): ScorecardEntry {
  const { settled, line, outcome, probability, winners } = prediction;
  const said = isDecided(prediction) && { line: line || null, outcome, probability, winners };
  return { match, settled, ...said } as ScorecardEntry;
}

/** Real matches when the day has any that were settled, and otherwise the samples. */
function selectShownPredictions(predictions: Prediction[]): ShownPredictions {
  const decisive = predictions.some(isDecided) ? predictions.filter(isDecided) : predictions;
  const sample = decisive.length > 0 && decisive.every((prediction) => prediction.sample);
  const byMatchId = new Map(
    predictions.filter((one) => one.sample === sample).map((one) => [one.matchId, one]),
  );
  return { sample, byMatchId };
}

/** Caches the predictions apart from their matches, so a live update reloads only the latter. */
export function createScorecardReader(
  services: Pick<Services, 'db' | 'changes'>,
  readListings: ListingReader,
): (line: RecordedLine, day: DayBounds) => Promise<Scorecard> {
  const cache = createCache<ShownPredictions>(services.changes, {
    max: MAX_CACHED_SCORECARDS,
    clearedBy: ['predictions'],
  });

  return async ({ market, line }, day) => {
    const { sample, byMatchId } = await cache(JSON.stringify([market, line, day]), async () =>
      selectShownPredictions(await readPredictions(services.db, { market, line }, day)),
    );
    const listings = await readListings([...byMatchId.keys()].sort());
    const entries = listings
      .sort(compareKickoffs)
      .map(({ match }) => entryOf(match, byMatchId.get(match.id) as Prediction));
    return { sample, entries };
  };
}
