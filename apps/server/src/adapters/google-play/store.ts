import { PRODUCT_IDS } from '@fmp/contract/entitlements';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { JWTVerifyGetKey } from 'jose';
import * as v from 'valibot';
import { ApiError } from '../../http/api-error.ts';
import type { Store } from '../../ports/store.ts';
import { googleClaims } from '../google-identity.ts';
import { OUTSIDE_TIMEOUT_MS, type Outside } from '../outside.ts';
import { Purchase, toSubscription } from './subscription.ts';

export interface GooglePlaySettings {
  packageName: string;
  serviceAccount: { client_email: string; private_key: string };
  /** What Pub/Sub puts in the token of each push. */
  push: { audience: string; email: string };
}

/** Malformed, never issued, or expired more than 60 days ago. */
const NO_SUCH_PURCHASE = new Set([400, 404, 410]);

const About = v.optional(v.object({ purchaseToken: v.string() }));
const Notification = v.pipe(
  v.string(),
  v.transform((data) => Buffer.from(data, 'base64').toString()),
  v.parseJson(),
  v.object({
    packageName: v.string(),
    subscriptionNotification: About,
    voidedPurchaseNotification: About,
  }),
);

function outage(cause: unknown): never {
  throw new ApiError('store_unavailable', { cause });
}

export function googlePlay(
  { packageName, serviceAccount, push }: GooglePlaySettings,
  keys: JWTVerifyGetKey,
  { fetch, clock }: Outside,
): Store {
  // Whoever asked tries again: the app, Pub/Sub or the renewal check.
  const transport = { fetchImplementation: fetch, timeout: OUTSIDE_TIMEOUT_MS, retry: false };
  const { purchases } = androidpublisher({
    ...transport,
    version: 'v3',
    auth: new auth.JWT({
      email: serviceAccount.client_email,
      key: serviceAccount.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      transporterOptions: transport,
    }),
  });

  return {
    purchaseOfReceipt: async (token) => token,

    async purchaseOfNotification(data, authorization = '') {
      const token = authorization.replace(/^Bearer /, '');
      const claims = await googleClaims(token, {
        keys,
        audience: [push.audience],
        now: clock.now(),
      });
      // Any Google account can have a token made out to our audience, so the sender counts too.
      if (claims?.email !== push.email || claims.email_verified !== true) {
        throw new ApiError('invalid_signature', { field: 'headers.authorization' });
      }
      const { success, output } = v.safeParse(Notification, data);
      if (!success || output.packageName !== packageName) return null;
      const about = output.subscriptionNotification ?? output.voidedPurchaseNotification;
      return about?.purchaseToken ?? null;
    },

    async read(token) {
      const { status, data } = await purchases.subscriptionsv2
        .get(
          { packageName, token },
          { validateStatus: (code) => code === 200 || NO_SUCH_PURCHASE.has(code) },
        )
        .catch(outage);
      if (status !== 200) return null;
      const purchase = await v.parseAsync(Purchase, data).catch(outage);
      const subscription = toSubscription(purchase);
      if (!subscription || purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') {
        return subscription;
      }
      return {
        ...subscription,
        async acknowledge() {
          const subscriptionId = PRODUCT_IDS[subscription.tier];
          await purchases.subscriptions
            .acknowledge({ packageName, subscriptionId, token })
            .catch(outage);
        },
      };
    },
  };
}
