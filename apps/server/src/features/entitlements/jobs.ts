import PQueue from 'p-queue';
import type { Row } from '../../db/database.ts';
import { stacksOf } from '../../http/error-handler.ts';
import type { Job } from '../../job.ts';
import { changeUser } from '../account/locked-user.ts';
import { type StoreServices, syncPurchase } from './sync.ts';
import { timingInOutage } from './terms.ts';

const CHECKS_PER_RUN = 1000;
const CHECKS_AT_ONCE = 5;

async function check(services: StoreServices, due: Row<'Entitlement'>): Promise<void> {
  const { store, purchaseId, userId } = due;
  const answer = await syncPurchase(services, due).catch((error: unknown) => {
    services.log.warn({ store, stacks: stacksOf(error) }, 'renewal check failed');
  });
  if (answer) return;

  await changeUser(services, userId, async (locked) => {
    const entitlement = locked.tx.orm.public.Entitlement.where({ purchaseId, userId });
    const last = await entitlement.first();
    if (!last?.nextCheckAt) return;
    const timing = timingInOutage(last, locked.now);
    // A wrong setting also makes a store deny a purchase, so even that ends no plan early.
    const isGone = answer === null && timing.expiresAt <= locked.now;
    await entitlement.updateAndCount(isGone ? { state: 'ended', nextCheckAt: null } : timing);
  });
}

export function entitlementJobs(services: StoreServices): Job[] {
  const { db, clock } = services;

  async function run(): Promise<void> {
    const due = await db.orm.public.Entitlement.where((row) => row.nextCheckAt.lte(clock.now()))
      .orderBy((row) => row.nextCheckAt.asc())
      .limit(CHECKS_PER_RUN)
      .all();
    const queue = new PQueue({ concurrency: CHECKS_AT_ONCE });
    await queue.addAll(due.map((row) => () => check(services, row)));
  }
  return [{ name: 'renewals', everySeconds: 60, run }];
}
