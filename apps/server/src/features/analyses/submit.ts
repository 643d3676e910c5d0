import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type AnalysisRequest, ODDS_ENGINE_TIER, uses } from '@fmp/contract/analyses';
import { unlocks } from '@fmp/contract/plans';
import type { Pair } from '@fmp/contract/primitives';
import { createCache } from '../../db/cache.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller, Deadline } from '../../http/route.ts';
import { type UserServices, withUserLock } from '../account/locked-user.ts';
import { spendAnalysis } from '../allowance/spend.ts';
import { ratingsSummary } from '../ratings/stored-ratings.ts';
import { type Draft, draftListed, draftTyped } from './draft.ts';
import { findAnalysis, insertAnalysis, type WholeAnalysis } from './stored-analyses.ts';
import type { Subject } from './subject.ts';

type Submit = (
  caller: Caller,
  request: AnalysisRequest,
  deadline: Deadline,
) => Promise<WholeAnalysis>;

/** Works an analysis out, then saves it and pays for it in one transaction, at most once a key. */
export function createSubmit(
  services: UserServices,
  readSubject: (matchId: string) => Promise<Subject>,
): Submit {
  const { db, changes } = services;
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
      const worked = await draft(caller, request);
      return await withUserLock(services, userId, async (locked) => {
        const analysis = await insertAnalysis(
          locked.tx,
          { id, userId, createdAt: locked.now },
          request,
          worked,
        );
        if (!analysis) throw new ApiError('key_reused');
        await spendAnalysis(locked, caller.plan);
        deadline.throwIfAborted();
        return analysis;
      });
    } catch (error) {
      // Whatever would refuse it now, a retry gets the analysis that its first try paid for.
      const first = error instanceof ApiError && (await findAnalysis(db, userId, id));
      if (first && isDeepStrictEqual(first.inputs, request)) return first.analysis;
      throw error;
    }
  };
}
