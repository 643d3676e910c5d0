import type { MarketId, Outcome } from '@fmp/contract/markets';
import type { Scorecard, ScorecardEntry } from '@fmp/contract/record';
import type { Queries } from '../../db/database.ts';
import type { DayBounds } from '../../time/local-day.ts';
import { viewMatches } from '../matches/match-view.ts';

export interface RecordedLine {
  market: MarketId;
  /** Left out where a market publishes only one. */
  line?: number;
}

/** The matches of a day that were predicted before kick-off, by kick-off and then by id. */
export async function readScorecard(
  q: Queries,
  { market, line }: RecordedLine,
  { start, end }: DayBounds,
): Promise<Scorecard> {
  const publications = await q.orm.public.Publication.where((row) => row.kickoffAt.gte(start))
    .where((row) => row.kickoffAt.lt(end))
    .include('predictions', (predictions) =>
      predictions
        .select('settled', 'line', 'outcome', 'probability')
        .where(line === undefined ? { market } : { market, line }),
    )
    .orderBy((row) => row.publishedAt.asc())
    .all();
  const predictions = publications
    .filter(({ publishedAt, kickoffAt }) => publishedAt < kickoffAt)
    .flatMap(({ matchId, sample, predictions: [only] }) =>
      only ? [{ matchId, sample, ...only }] : [],
    );

  const decided = predictions.filter(({ settled }) => settled === 'hit' || settled === 'miss');
  const telling = decided.length > 0 ? decided : predictions;
  const sample = telling.length > 0 && telling.every((prediction) => prediction.sample);
  const shown = new Map(
    predictions.filter((one) => one.sample === sample).map((one) => [one.matchId, one]),
  );

  const matches = await viewMatches(
    q.orm.public.Match.where((row) => row.id.in([...shown.keys()])),
  );
  const entries = matches.map((match): ScorecardEntry => {
    const { settled, outcome, probability, ...said } = shown.get(
      match.id,
    ) as (typeof predictions)[number];
    return settled === 'hit' || settled === 'miss'
      ? { match, settled, line: said.line || null, outcome: outcome as Outcome, probability }
      : { match, settled };
  });
  return { sample, entries };
}
