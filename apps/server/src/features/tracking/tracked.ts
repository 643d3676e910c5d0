import { PLANS, type PlanId } from '@fmp/contract/plans';
import type { Queries } from '../../db/database.ts';
import { ApiError, found } from '../../http/api-error.ts';
import type { LockedUser } from '../account/locked-user.ts';
import { readPlan } from '../account/plan.ts';

/** Newest first, so those within a plan's limit lead the list. */
export async function readTrackedIds(q: Queries, userId: string): Promise<string[]> {
  const rows = await q.orm.public.TrackedMatch.select('matchId')
    .where({ userId })
    .orderBy([(row) => row.addedAt.desc(), (row) => row.matchId.asc()])
    .all();
  return rows.map(({ matchId }) => matchId);
}

/** Untracks the oldest matches beyond the plan's limit, and gives the rest. */
async function trimTracked({ tx, user }: LockedUser, plan: PlanId): Promise<string[]> {
  const kept = await readTrackedIds(tx, user.id);
  const surplus = kept.splice(PLANS[plan].trackedMatches);
  if (surplus.length > 0) {
    await tx.orm.public.TrackedMatch.where({ userId: user.id })
      .where((row) => row.matchId.in(surplus))
      .deleteAndCount();
  }
  return kept;
}

export async function track(locked: LockedUser, matchId: string): Promise<void> {
  const { tx, user, now } = locked;
  found(await tx.orm.public.Match.select('id').first({ id: matchId }));
  const plan = await readPlan(tx, user.id, now);
  const tracked = await trimTracked(locked, plan.id);
  if (tracked.includes(matchId)) return;
  if (tracked.length >= PLANS[plan.id].trackedMatches) throw new ApiError('tracking_limit');
  await tx.orm.public.TrackedMatch.create({ userId: user.id, matchId, addedAt: now });
}

/** Call it in `changeUser` whenever the plan may have changed or run out. */
export async function trimToCurrentPlan(locked: LockedUser): Promise<void> {
  const plan = await readPlan(locked.tx, locked.user.id, locked.now);
  await trimTracked(locked, plan.id);
}

export async function untrack(locked: LockedUser, matchId: string): Promise<void> {
  // Or a match beyond the limit would move up into the place that this frees.
  await trimToCurrentPlan(locked);
  await locked.tx.orm.public.TrackedMatch.where({
    userId: locked.user.id,
    matchId,
  }).deleteAndCount();
}
