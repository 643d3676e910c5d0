import PQueue from 'p-queue';
import type { Row } from '../../db/database.ts';
import { getStackTraces } from '../../http/error-handler.ts';
import type { Job } from '../../job.ts';
import { type StoreServices, syncPurchase } from './sync.ts';
import { RETRY_MS } from './terms.ts';

const CHECKS_PER_RUN = 1000;
const CHECKS_AT_ONCE = 5;

async function check(services: StoreServices, due: Row<'Entitlement'>): Promise<void> {
  const { store, purchaseId, checkedAt, expiresAt } = due;
  const answer = await syncPurchase(services, due).catch((error: unknown) => {
    services.log.warn({ store, stacks: getStackTraces(error) }, 'renewal check failed');
  });
  if (answer) return;

  const now = services.clock.now();
  // A wrong setting also makes a store deny a purchase, so even that ends no plan early.
  const isGone = answer === null && expiresAt <= now;
  await services.db.orm.public.Entitlement.where({ purchaseId, checkedAt }).updateAndCount(
    isGone ? { state: 'ended', nextCheckAt: null } : { nextCheckAt: new Date(+now + RETRY_MS) },
  );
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
