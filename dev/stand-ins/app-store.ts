import { createPublicKey, randomUUID } from 'node:crypto';
import { notifyFromApple, PRODUCT_IDS } from '@fmp/contract/entitlements';
import type { AppStoreSettings } from '@fmp/server/adapters/app-store/environment';
import { appStore } from '@fmp/server/adapters/app-store/store';
import { found } from '@fmp/server/http/api-error';
import type { Services } from '@fmp/server/services';
import express, { type RequestHandler } from 'express';
import { jwtVerify } from 'jose';
import { type AppleSigner, createAppleSigner, createKeyPair } from './apple-signer.ts';
import { fetchFrom } from './local-service.ts';
import type { StoreStandIn } from './store.ts';
import { createLedger, type Sale } from './store-ledger.ts';

const APP = { bundleId: 'example.standin', appId: 1234, issuerId: 'stand-in', keyId: 'STANDIN' };
const HOSTS = { Production: 'api.storekit.apple.com', Sandbox: 'api.storekit-sandbox.apple.com' };

/** Each status's number and `notificationType`. */
const IN_APPLE_TERMS: Partial<Record<Sale['status'], [number, string]>> = {
  active: [1, 'DID_RENEW'],
  cancelled: [1, 'DID_CHANGE_RENEWAL_STATUS'],
  expired: [2, 'EXPIRED'],
  hold: [3, 'GRACE_PERIOD_EXPIRED'],
  grace: [4, 'DID_FAIL_TO_RENEW'],
  refunded: [5, 'REFUND'],
};

export interface AppStoreStandIn extends StoreStandIn, AppleSigner {
  settings: AppStoreSettings;
}

export function createAppStoreStandIn(
  services: Pick<Services, 'db' | 'clock'>,
  environment: keyof typeof HOSTS = 'Production',
): AppStoreStandIn {
  const { clock } = services;
  const { bundleId } = APP;
  const ledger = createLedger(services, { name: `apple${environment}`, keepsIdOnChange: true });
  const signer = createAppleSigner();
  const { publicKey, privateKey } = createKeyPair();

  async function signedState(sale: Sale) {
    const now = clock.now().getTime();
    const isInGrace = sale.status === 'grace';
    const common = {
      originalTransactionId: sale.id,
      productId: PRODUCT_IDS[sale.tier],
      environment,
      signedDate: now,
    };
    return {
      status: IN_APPLE_TERMS[sale.status]?.[0],
      signedTransactionInfo: await signer.sign({
        ...common,
        bundleId,
        transactionId: String(sale.endsAt),
        appAccountToken: sale.userId,
        expiresDate: isInGrace ? now : sale.endsAt,
        ...(sale.isTrial && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
        ...(sale.status === 'refunded' && { revocationDate: now }),
      }),
      signedRenewalInfo: await signer.sign({
        ...common,
        autoRenewProductId: PRODUCT_IDS[sale.nextTier ?? sale.tier],
        autoRenewStatus: sale.status === 'cancelled' ? 0 : 1,
        ...(isInGrace && { gracePeriodExpiresDate: sale.endsAt }),
      }),
    };
  }

  const statuses: RequestHandler<{ host: string; id: string }> = async (
    { headers, params },
    response,
  ) => {
    await jwtVerify(
      headers.authorization?.slice('Bearer '.length) ?? '',
      createPublicKey(publicKey),
      {
        issuer: APP.issuerId,
        audience: 'appstoreconnect-v1',
      },
    );
    const sale = params.host === HOSTS[environment] && (await ledger.find(params.id));
    if (!sale) return void response.status(404).json({ errorCode: 4040010 });
    const lastTransactions = [{ originalTransactionId: sale.id, ...(await signedState(sale)) }];
    response.json({
      environment,
      bundleId,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions }],
    });
  };
  const app = express()
    .use((request, response, next) =>
      apple.trouble ? apple.trouble(request, response, next) : next(),
    )
    .get('/:host/inApps/v1/subscriptions/:id', statuses);

  const settings = { ...APP, privateKey, rootCertificate: signer.rootCertificate };
  const apple: AppStoreStandIn = {
    ...ledger,
    ...signer,
    app,
    settings,
    adapter: appStore(settings, { fetch: fetchFrom(app), clock }),
    async receipt(id) {
      const { signedTransactionInfo } = await signedState(found(await ledger.find(id)));
      return { store: 'apple', token: signedTransactionInfo };
    },
    async notification(apiUrl, id) {
      const sale = found(await ledger.find(id));
      const signedPayload = await signer.sign({
        notificationType: IN_APPLE_TERMS[sale.status]?.[1],
        notificationUUID: randomUUID(),
        signedDate: clock.now().getTime(),
        data: { environment, bundleId, appAppleId: APP.appId, ...(await signedState(sale)) },
      });
      return new Request(apiUrl + notifyFromApple.path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ signedPayload }),
      });
    },
  };
  return apple;
}
