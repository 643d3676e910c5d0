import { type Analysis, type AnalysisRequest, ENGINES, Headline } from '@fmp/contract/analyses';
import { MarketEstimate, ScorelineEstimate } from '@fmp/contract/estimates';
import * as v from 'valibot';
import type { Queries, Row } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import type { Draft } from './draft.ts';

const PAGE_SIZE = 30;
const ABOUT = [
  'id',
  'createdAt',
  'matchId',
  'homeName',
  'awayName',
  'engine',
  'source',
  'sample',
] as const;

type About = Pick<Analysis, (typeof ABOUT)[number]>;

/** With every market of every engine. It passes through a reader's plan before it is sent. */
export type WholeAnalysis = Omit<Analysis, 'lockedMarkets'>;

const engine = v.picklist(ENGINES);
const Headlines = v.array(Headline);
const Estimates = v.object({
  headlines: Headlines,
  marketEstimates: v.array(v.object({ engine, ...MarketEstimate.entries })),
  scorelineEstimates: v.array(v.object({ engine, ...ScorelineEstimate.entries })),
});

export function toAbout(row: Pick<Row<'Analysis'>, keyof About>): About {
  const { id, createdAt, matchId, homeName, awayName, source, sample } = row;
  return {
    id,
    createdAt: createdAt.toISOString(),
    matchId,
    homeName,
    awayName,
    engine: row.engine,
    source,
    sample,
  };
}

export function toAnalysisRow(
  owner: Pick<Row<'Analysis'>, 'id' | 'userId' | 'createdAt'>,
  request: AnalysisRequest,
  { forecasts, ...draft }: Draft,
): Row<'Analysis'> {
  return {
    ...owner,
    ...draft,
    engine: request.engine,
    inputs: request,
    headlines: forecasts.map(
      ({ markets: _markets, scorelines: _scorelines, ...headline }) => headline,
    ),
    marketEstimates: forecasts.flatMap((own) =>
      own.markets.map(({ market, line, chances }) => ({
        engine: own.engine,
        market,
        line,
        chances,
      })),
    ),
    scorelineEstimates: forecasts.flatMap((own) =>
      own.scorelines.map((estimate) => ({ engine: own.engine, ...estimate })),
    ),
  };
}

export async function findAnalysis(
  q: Queries,
  userId: string,
  id: string,
): Promise<{ analysis: WholeAnalysis; inputs: unknown } | undefined> {
  const row = await q.orm.public.Analysis.where({ id, userId }).first();
  if (!row) return undefined;
  const { headlines, marketEstimates, scorelineEstimates } = v.parse(Estimates, row);
  const forecasts = headlines.map((headline) => {
    const own = <Estimate extends { engine: string }>(
      estimates: Estimate[],
    ): Omit<Estimate, 'engine'>[] =>
      estimates.flatMap(({ engine: by, ...estimate }) =>
        by === headline.engine ? [estimate] : [],
      );
    return { ...headline, markets: own(marketEstimates), scorelines: own(scorelineEstimates) };
  });
  return { analysis: { ...toAbout(row), forecasts }, inputs: row.inputs };
}

export async function pageOfAnalyses(
  q: Queries,
  userId: string,
  after?: string,
): Promise<{ analyses: (About & { headlines: Headline[] })[]; next: string | null }> {
  const own = q.orm.public.Analysis.where({ userId });
  const cursor = after && found(await own.select('createdAt', 'id').where({ id: after }).first());
  const rows = await own
    .select(...ABOUT, 'headlines')
    .orderBy([(analysis) => analysis.createdAt.desc(), (analysis) => analysis.id.desc()])
    .with((newestFirst) => cursor && newestFirst.cursor(cursor))
    .limit(PAGE_SIZE + 1)
    .all();
  const analyses = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...toAbout(row), headlines: v.parse(Headlines, row.headlines) }));
  return { analyses, next: rows.length > PAGE_SIZE ? (analyses.at(-1)?.id ?? null) : null };
}
