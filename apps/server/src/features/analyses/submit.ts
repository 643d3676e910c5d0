import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type AnalysisRequest, ODDS_ENGINE_TIER, uses } from '@fmp/contract/analyses';
import { unlocks } from '@fmp/contract/plans';
import type { Pair } from '@fmp/contract/primitives';
import { createCache } from '../../db/cache.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller, Deadline } from '../../http/route.ts';
import type { UserServices } from '../account/locked-user.ts';
import { ratingsSummary } from '../ratings/stored-ratings.ts';
import { type Draft, draftListed, draftTyped } from './draft.ts';
import { spendAndSave } from './spend-and-save.ts';
import { findAnalysis, toAbout, toAnalysisRow, type WholeAnalysis } from './stored-analyses.ts';
import type { Subject } from './subject.ts';

type Submit = (
  caller: Caller,
  request: AnalysisRequest,
  deadline: Deadline,
) => Promise<WholeAnalysis>;

/** Works an analysis out, then saves it and pays for it in one transaction, at most once a key. */
export function createSubmit(
  { db, changes, clock }: UserServices,
  readSubject: (matchId: string) => Promise<Subject>,
): Submit {
  const averages = createCache<Pair | undefined>(changes, { max: 1, keyedBy: 'setting' });

  async function draft({ plan }: Caller, request: AnalysisRequest): Promise<Draft> {
    if (uses(request.engine, 'odds') && !unlocks(plan, ODDS_ENGINE_TIER))
      throw new ApiError('vip_required');
    if (request.matchId) return draftListed(request, await readSubject(request.matchId));
    return draftTyped(
      request,
      await averages(ratingsSummary.key, async () => (await ratingsSummary.read(db))?.averages),
    );
  }

  return async (caller, request, deadline) => {
    const { userId } = caller;
    const id = `a_${hash('sha256', userId + request.idempotencyKey, 'base64url').slice(0, 22)}`;
    try {
      const computed = await draft(caller, request);
      const row = toAnalysisRow({ id, userId, createdAt: clock.now() }, request, computed);
      await spendAndSave(db, caller, row, deadline);
      return { ...toAbout(row), forecasts: computed.forecasts };
    } catch (error) {
      // Whatever would refuse it now, a retry gets the analysis that its first try paid for.
      const first = error instanceof ApiError && (await findAnalysis(db, userId, id));
      if (first && isDeepStrictEqual(first.inputs, request)) return first.analysis;
      throw error;
    }
  };
}
