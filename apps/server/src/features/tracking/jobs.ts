import { PLANS } from '@fmp/contract/plans';
import { FINISHED, FINISHED_KEPT_HOURS } from '@fmp/contract/tracking';
import { announce } from '../../db/changes.ts';
import type { Job } from '../../job.ts';
import { changeUser, type UserServices } from '../account/locked-user.ts';
import { HOUR } from '../feed/timing.ts';
import { trimToCurrentPlan } from './tracked.ts';

const MATCH_LENGTH = 2 * HOUR;
/** A renewal that the store reports this late still finds all of the user's matches. */
const RENEWAL_DELAY = HOUR;

async function dropFinished({ db, clock }: UserServices): Promise<void> {
  const cutOff = +clock.now() - FINISHED_KEPT_HOURS * HOUR;
  await db.transaction(async (tx) => {
    const dropped = await tx.orm.public.TrackedMatch.where((row) =>
      row.addedAt.lte(new Date(cutOff)),
    )
      .where((row) => row.match.some((match) => match.status.in([...FINISHED])))
      .where((row) =>
        row.match.some((match) => match.kickoffAt.lte(new Date(cutOff - MATCH_LENGTH))),
      )
      .deleteAll();
    await announce(tx, 'user', [...new Set(dropped.map(({ userId }) => userId))]);
  });
}

async function trimLapsed(services: UserServices): Promise<void> {
  const lately = new Date(+services.clock.now() - RENEWAL_DELAY);
  const lapsed = await services.db.orm.public.TrackedMatch.where((row) =>
    row.user.some((user) => user.entitlements.none((grant) => grant.expiresAt.gt(lately))),
  )
    .groupBy('userId')
    .having((group) => group.count().gt(PLANS.free.trackedMatches))
    .aggregate((group) => ({ tracked: group.count() }));
  for (const { userId } of lapsed) await changeUser(services, userId, trimToCurrentPlan);
}

export function trackingJobs(services: UserServices): Job[] {
  return [
    { name: 'untrack-finished', everySeconds: 600, run: () => dropFinished(services) },
    { name: 'untrack-lapsed', everySeconds: 600, run: () => trimLapsed(services) },
  ];
}
