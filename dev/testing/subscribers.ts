import { getAccount } from '@fmp/contract/account';
import { type Receipt, type SubscriptionState, verifyPurchase } from '@fmp/contract/entitlements';
import type { PlanId } from '@fmp/contract/plans';
import { entitlementJobs } from '@fmp/server/features/entitlements/jobs';
import type { StoreStandIn } from '../stand-ins/store.ts';
import type { Order, SaleEvent } from '../stand-ins/store-ledger.ts';
import type { TestBackend, TestUser } from './test-backend.ts';

export async function planOf(user: TestUser): Promise<PlanId> {
  return (await user.call(getAccount)).plan;
}

export async function present(user: TestUser, receipt: Receipt): Promise<SubscriptionState> {
  return (await user.call(verifyPurchase, { body: receipt })).state;
}

export async function checkRenewals({ services }: TestBackend): Promise<void> {
  for (const job of entitlementJobs(services)) await job.run();
}

interface Dealings {
  /** Pays and presents the receipt, as the app does. Gives the sale's id. */
  buy: (user: TestUser, order: Order) => Promise<string>;
  /** Changes a sale in the store, which then notifies the API. */
  befall: (id: string, event: SaleEvent) => Promise<Response>;
}

export function dealingsWith(store: StoreStandIn, { url }: TestBackend): Dealings {
  return {
    async buy(user, order) {
      const id = await store.sell({ userId: user.id, ...order });
      await present(user, await store.receipt(id));
      return id;
    },
    async befall(id, event) {
      await store.apply(id, event);
      return fetch(await store.notification(url, id));
    },
  };
}
