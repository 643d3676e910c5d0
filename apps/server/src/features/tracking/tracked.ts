import { PLANS, type PlanId } from '@fmp/contract/plans';
import type { Queries } from '../../db/database.ts';
import { definePreparedQuery, UUID_LIST } from '../../db/prepared-query.ts';
import { ApiError, found } from '../../http/api-error.ts';
import type { LockedUser } from '../account/locked-user.ts';
import { readPlan } from '../account/plan.ts';

const queryTrackedIds = definePreparedQuery((q) =>
  q.prepare({ userIds: UUID_LIST }, ({ userIds }) =>
    q.raw.sql`
      select "userId", jsonb_agg("matchId" order by "addedAt" desc, "matchId") as "matchIds"
      from "TrackedMatch" where "userId" = any(${userIds}) group by "userId"`
      .returnsRow({ userId: 'pg/uuid@1', matchIds: 'pg/jsonb@1' })
      .build(),
  ),
);

/**
 * Newest first, so the matches within a plan's limit lead each list.
 * A user who tracks no match has no entry.
 */
export async function readTrackedIdsByUser(
  q: Queries,
  userIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await queryTrackedIds(q, { userIds });
  return new Map(rows.map(({ userId, matchIds }) => [userId, matchIds as string[]]));
}

/** Untracks the oldest matches beyond the plan's limit, and gives the rest. */
async function trimTracked({ tx, user }: LockedUser, plan: PlanId): Promise<string[]> {
  const kept = (await readTrackedIdsByUser(tx, [user.id])).get(user.id) ?? [];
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
