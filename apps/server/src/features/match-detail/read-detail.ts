import type { LiveChances, MatchDetail } from '@fmp/contract/match-detail';
import { expectedGoals, type PreMatch } from '@fmp/model/ratings/pre-match';
import { createBatchLoader } from '../../db/batch-loader.ts';
import { createBatchCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import type { Services } from '../../services.ts';
import { createStaleSince } from '../matches/freshness.ts';
import { readPreMatches } from '../ratings/stored-ratings.ts';
import { chancesOf } from './chances.ts';
import { type AnalysisKey, readLatestAnalysisIds } from './latest-analyses.ts';
import { readPublicDetails } from './public-details.ts';

const MAX_CACHED_MATCHES = 2000;

interface CacheEntry {
  /** For users without an analysis. */
  reply: PreparedReply<MatchDetail>;
  preMatch?: PreMatch;
  /** Computed on first use, because it takes one model run per minute played. */
  chances?: LiveChances | null;
}

async function loadEntries(q: Queries, matchIds: string[]): Promise<Map<string, CacheEntry>> {
  const [details, preMatches] = await Promise.all([
    readPublicDetails(q, matchIds),
    readPreMatches(q, matchIds),
  ]);
  return new Map(
    details.map((detail) => {
      const { id } = detail.match;
      return [id, { reply: new PreparedReply(detail), preMatch: preMatches.get(id) }];
    }),
  );
}

function getChances(entry: CacheEntry, detail: MatchDetail): LiveChances | null {
  if (!entry.preMatch) return null;
  entry.chances ??= chancesOf(detail, expectedGoals(entry.preMatch));
  return entry.chances;
}

/** Live chances would give away the paid forecast, so they go only to those who have analysed it. */
export function createDetailReader(
  services: Pick<Services, 'db' | 'changes' | 'clock'>,
): (matchId: string, userId: string) => Promise<PreparedReply<MatchDetail>> {
  const { db, changes } = services;
  const readStaleSince = createStaleSince(services);
  const getEntry = createBatchCache(
    changes,
    { max: MAX_CACHED_MATCHES, keyedBy: ['match', 'matchFacts'], clearedBy: ['ratings'] },
    (matchIds) => loadEntries(db, matchIds),
  );
  const getAnalysisId = createBatchLoader((keys: readonly AnalysisKey[]) =>
    readLatestAnalysisIds(db, keys),
  );

  return async (matchId, userId) => {
    const [entry, staleSince, analysisId] = await Promise.all([
      getEntry(matchId).then(found),
      readStaleSince(),
      getAnalysisId({ matchId, userId }),
    ]);
    if (!analysisId && !staleSince) return entry.reply;
    const detail = entry.reply.parseValue();
    const chances = analysisId ? getChances(entry, detail) : null;
    return new PreparedReply({ ...detail, analysisId, chances, staleSince });
  };
}
