import { hash } from 'node:crypto';
import type { AnalysisInputs } from '@fmp/contract/analyses';
import { ODDS_RANGE, type Odds, type TypedOdds } from '@fmp/contract/odds';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import { createBatchCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import type { Services } from '../../services.ts';
import { queryMatchRows } from '../matches/listings.ts';
import { toMatch } from '../matches/match-view.ts';
import { readPreMatches } from '../ratings/stored-ratings.ts';
import { readRecentMatches } from './recent-matches.ts';

const MAX_CACHED_MATCHES = 5000;

/** All that analysing a listed match needs. None of it depends on who asks. */
export interface Subject {
  inputs: AnalysisInputs;
  sample: boolean;
  preMatch?: PreMatch;
}

/** The part of a subject that depends on earlier matches, and not on the live score. */
interface Form extends Pick<AnalysisInputs, 'rows' | 'basis'> {
  preMatch?: PreMatch;
}

function prefilledOdds(odds: Odds | null): TypedOdds {
  const [home, draw, away, over, under] = [...(odds?.result ?? []), ...(odds?.total ?? [])].map(
    (price) => Math.min(Math.max(price, ODDS_RANGE.min), ODDS_RANGE.max),
  );
  return { home, draw, away, over, under };
}

/** Each of `fixtureKeys` is a space-separated list that starts with a match id. */
async function readForms(q: Queries, fixtureKeys: string[]): Promise<Map<string, Form>> {
  const getMatchId = (fixtureKey: string): string => fixtureKey.slice(0, fixtureKey.indexOf(' '));
  const matchIds = fixtureKeys.map(getMatchId);
  const [preMatches, recentMatches] = await Promise.all([
    readPreMatches(q, matchIds),
    readRecentMatches(q, matchIds),
  ]);
  return new Map(
    fixtureKeys.map((fixtureKey) => {
      const matchId = getMatchId(fixtureKey);
      const rows = recentMatches.get(matchId) ?? { home: [], away: [] };
      const basis = hash('sha1', JSON.stringify(rows), 'base64url');
      return [fixtureKey, { rows, basis, preMatch: preMatches.get(matchId) }];
    }),
  );
}

export function createSubjectReader({
  db,
  changes,
}: Pick<Services, 'db' | 'changes'>): (matchId: string) => Promise<Subject> {
  const getMatchRow = createBatchCache(
    changes,
    { max: MAX_CACHED_MATCHES, keyedBy: 'match' },
    async (matchIds) => {
      const rows = await queryMatchRows(db, { matchIds });
      return new Map(rows.map((row) => [row.id, row]));
    },
  );
  // A fixture key is never a match id, so a live update evicts nothing here. A 'match' change
  // without ids, such as a team's new name, still evicts everything.
  const getForm = createBatchCache(
    changes,
    { max: MAX_CACHED_MATCHES, keyedBy: 'match', clearedBy: ['ratings'] },
    (fixtureKeys) => readForms(db, fixtureKeys),
  );

  return async (matchId) => {
    const row = found(await getMatchRow(matchId));
    const fixtureKey = `${matchId} ${row.date} ${row.homeTeamId} ${row.awayTeamId}`;
    const { rows, basis, preMatch } = found(await getForm(fixtureKey));
    return {
      inputs: { match: toMatch(row), rows, basis, odds: prefilledOdds(row.odds as Odds | null) },
      sample: row.league.sample,
      preMatch,
    };
  };
}
