import { hash } from 'node:crypto';
import type { AnalysisInputs } from '@fmp/contract/analyses';
import { ODDS_RANGE, type Odds, type TypedOdds } from '@fmp/contract/odds';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import { createBatchCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import { definePreparedQuery, TEXT_LIST } from '../../db/prepared-query.ts';
import { found } from '../../http/api-error.ts';
import type { Services } from '../../services.ts';
import { readListings } from '../matches/listings.ts';
import { readPreMatches } from '../ratings/stored-ratings.ts';
import { readRecentMatches } from './recent-matches.ts';

/** All that analysing a listed match needs. None of it depends on who asks. */
export interface Subject {
  inputs: AnalysisInputs;
  sample: boolean;
  preMatch?: PreMatch;
}

function prefilledOdds(odds: Odds | null): TypedOdds {
  const [home, draw, away, over, under] = [...(odds?.result ?? []), ...(odds?.total ?? [])].map(
    (price) => Math.min(Math.max(price, ODDS_RANGE.min), ODDS_RANGE.max),
  );
  return { home, draw, away, over, under };
}

const queryOdds = definePreparedQuery((q) =>
  q.prepare({ matchIds: TEXT_LIST }, ({ matchIds }) =>
    q.orm.public.Match.select('id', 'odds')
      .where((match) => match.id.in(matchIds))
      .prepared.all(),
  ),
);

async function readSubjects(q: Queries, matchIds: string[]): Promise<Map<string, Subject>> {
  const [listings, preMatches, recentMatches, oddsRows] = await Promise.all([
    readListings(q, matchIds),
    readPreMatches(q, matchIds),
    readRecentMatches(q, matchIds),
    queryOdds(q, { matchIds }),
  ]);
  const subjects = new Map<string, Subject>();
  for (const { id, odds } of oddsRows) {
    const listing = listings.get(id);
    if (!listing) continue;
    const rows = recentMatches.get(id) ?? { home: [], away: [] };
    const basis = hash('sha1', JSON.stringify(rows), 'base64url');
    subjects.set(id, {
      inputs: { match: listing.match, rows, basis, odds: prefilledOdds(odds as Odds | null) },
      sample: listing.league.sample,
      preMatch: preMatches.get(id),
    });
  }
  return subjects;
}

export function createSubjectReader({
  db,
  changes,
}: Pick<Services, 'db' | 'changes'>): (matchId: string) => Promise<Subject> {
  const getSubject = createBatchCache(
    changes,
    { max: 5000, keyedBy: 'match', clearedBy: ['ratings'] },
    (matchIds) => readSubjects(db, matchIds),
  );
  return async (matchId) => found(await getSubject(matchId));
}
