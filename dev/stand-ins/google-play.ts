import { notifyFromGoogle, PRODUCT_IDS } from '@fmp/contract/entitlements';
import { googlePlay } from '@fmp/server/adapters/google-play/store';
import type { Services } from '@fmp/server/services';
import express, { Router } from 'express';
import { createLocalJWKSet, jwtVerify } from 'jose';
import type { GoogleStandIn } from './google.ts';
import { fetchFrom } from './local-service.ts';
import type { StoreStandIn } from './store.ts';
import { createLedger, type Ledger, type Sale } from './store-ledger.ts';

export const PACKAGE_NAME = 'example.standin';
export const PUSH = {
  audience: 'https://api.example/notifications',
  email: 'push@stand-in.example',
};
const ACCESS_TOKEN = 'stand-in-access-token';
const PURCHASES = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

/** Each status's `subscriptionState` and `notificationType`. */
const IN_GOOGLE_TERMS: Record<Sale['status'], [string, number]> = {
  pending: ['PENDING', 4],
  active: ['ACTIVE', 2],
  cancelled: ['CANCELED', 3],
  grace: ['IN_GRACE_PERIOD', 6],
  hold: ['ON_HOLD', 5],
  expired: ['EXPIRED', 13],
  refunded: ['EXPIRED', 12],
  replaced: ['EXPIRED', 13],
};

function subscriptionResource(sale: Sale): object {
  const { id, tier, nextTier = tier, status, userId } = sale;
  const owned = {
    productId: PRODUCT_IDS[tier],
    offerPhase: sale.isTrial ? { freeTrial: {} } : { basePrice: {} },
    ...(status !== 'pending' && {
      expiryTime: new Date(sale.endsAt).toISOString(),
      latestSuccessfulOrderId: `GPA.${id}`,
    }),
  };
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${IN_GOOGLE_TERMS[status][0]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: nextTier === tier ? [owned] : [{ productId: PRODUCT_IDS[nextTier] }, owned],
    linkedPurchaseToken: sale.replaces,
    externalAccountIdentifiers: userId && { obfuscatedExternalAccountId: userId },
    canceledStateContext: status === 'replaced' ? { replacementCancellation: {} } : undefined,
    testPurchase: {},
  };
}

function developerApi(ledger: Ledger, google: GoogleStandIn): Router {
  return Router()
    .post('/oauth2.googleapis.com/token', express.urlencoded(), async (request, response) => {
      await jwtVerify(request.body.assertion, createLocalJWKSet(google.publicKeys));
      response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 });
    })
    .use((request, response, next) => {
      if (request.headers.authorization === `Bearer ${ACCESS_TOKEN}`) next();
      else response.status(401).json({ error: { code: 401, status: 'UNAUTHENTICATED' } });
    })
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, async (request, response) => {
      const sale = await ledger.find(request.params.token);
      if (sale) response.json(subscriptionResource(sale));
      else response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
    })
    .post(
      `${PURCHASES}/subscriptions/:product/tokens/:token\\:acknowledge`,
      async (request, response) => {
        await ledger.acknowledge((request.params as Record<string, string>).token ?? '');
        response.status(204).end();
      },
    );
}

export function createGooglePlayStandIn(
  services: Pick<Services, 'db' | 'clock'>,
  google: GoogleStandIn,
): StoreStandIn {
  const { clock } = services;
  const ledger = createLedger(services, { name: 'google', keepsIdOnChange: false });
  const app = express()
    .use((request, response, next) =>
      play.trouble ? play.trouble(request, response, next) : next(),
    )
    .use(developerApi(ledger, google));
  const serviceAccount = {
    client_email: 'server@stand-in.example',
    private_key: google.privateKey,
  };

  const play: StoreStandIn = {
    ...ledger,
    app,
    adapter: googlePlay(
      { packageName: PACKAGE_NAME, serviceAccount, push: PUSH },
      createLocalJWKSet(google.publicKeys),
      { fetch: fetchFrom(app), clock },
    ),
    receipt: async (token) => ({ store: 'google', token }),
    async notification(apiUrl, purchaseToken) {
      const [, notificationType] =
        IN_GOOGLE_TERMS[(await ledger.find(purchaseToken))?.status ?? 'expired'];
      const data = JSON.stringify({
        packageName: PACKAGE_NAME,
        eventTimeMillis: String(clock.now().getTime()),
        subscriptionNotification: { notificationType, purchaseToken },
      });
      const token = await google.sign({
        sub: 'pub-sub',
        aud: PUSH.audience,
        email: PUSH.email,
        email_verified: true,
      });
      return new Request(apiUrl + notifyFromGoogle.path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
        body: JSON.stringify({ message: { data: Buffer.from(data).toString('base64') } }),
      });
    },
  };
  return play;
}
