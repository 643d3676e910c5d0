import {
  getEntitlements,
  notifyFromApple,
  notifyFromGoogle,
  STORE_IDS,
  type StoreId,
  verifyPurchase,
} from '@fmp/contract/entitlements';
import { ApiError } from '../../http/api-error.ts';
import { type Route, route } from '../../http/route.ts';
import { readEntitlements } from './read-entitlements.ts';
import { type StoreServices, storeOf, syncPurchase } from './sync.ts';

export function entitlementRoutes(services: StoreServices): Route[] {
  const { db, clock, stores } = services;

  async function notified(store: StoreId, payload: string, authorization?: string): Promise<void> {
    const purchaseId = await storeOf(services, store).purchaseOfNotification(
      payload,
      authorization,
    );
    if (purchaseId) await syncPurchase(services, { store, purchaseId });
  }

  return [
    route(getEntitlements, async ({ caller }) => ({
      stores: STORE_IDS.filter((id) => stores[id]),
      ...(await readEntitlements(db, caller.userId, clock.now())),
    })),
    route(verifyPurchase, async ({ caller, body: { store, token } }) => {
      const purchaseId = await storeOf(services, store).purchaseOfReceipt(token);
      const state =
        purchaseId && (await syncPurchase(services, { store, purchaseId }, caller.userId));
      if (!state) throw new ApiError('purchase_invalid');
      return { state };
    }),
    route(notifyFromGoogle, ({ body, request }) =>
      notified('google', body.message.data, request.headers.authorization),
    ),
    route(notifyFromApple, ({ body }) => notified('apple', body.signedPayload)),
  ];
}
