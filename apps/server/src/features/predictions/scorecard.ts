import type { MarketId } from '@fmp/contract/markets';
import type { Match } from '@fmp/contract/matches';
import type { Scorecard, ScorecardEntry } from '@fmp/contract/record';
import type { Queries, Row } from '../../db/database.ts';
import type { DayBounds } from '../../time/local-day.ts';
import { readListings } from '../matches/listings.ts';

export interface RecordedLine {
  market: MarketId;
  /** Left out for a market without lines, and for the Asian handicap. */
  line?: number;
}

type Prediction = Row<'PublishedPrediction'> & { sample: boolean };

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
export async function readScorecard(
  q: Queries,
  line: RecordedLine,
  day: DayBounds,
): Promise<Scorecard> {
  const predictions = await readPredictions(q, line, day);
  const decisive = predictions.some(isDecided) ? predictions.filter(isDecided) : predictions;
  const sample = decisive.length > 0 && decisive.every((prediction) => prediction.sample);
  const shown = new Map(
    predictions.filter((one) => one.sample === sample).map((one) => [one.matchId, one]),
  );

  const listings = await readListings(q, [...shown.keys()]);
  return {
    sample,
    entries: [...listings].map(([id, { match }]) => entryOf(match, shown.get(id) as Prediction)),
  };
}
