import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type LastTransactionsItem,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { tierOfProduct } from '@fmp/contract/entitlements';
import { ApiError } from '../../http/api-error.ts';
import type { Subscription } from '../../ports/store.ts';
import { OUTSIDE_TIMEOUT_MS, type Outside } from '../outside.ts';

export interface AppStoreSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
}

export interface AppStoreEnvironment {
  name: string;
  verifier: SignedDataVerifier;
  read(originalTransactionId: string): Promise<Subscription | null>;
}

/** The library checks no signature in its other two environments, so they are never used. */
const HOSTS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

const STATES: Record<number, Subscription['state']> = {
  [Status.ACTIVE]: 'renewing',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'hold',
};

const NO_SUCH_PURCHASE = new Set<unknown>([
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
]);

type Fetching = AppStoreServerAPIClient['makeFetchRequest'];

export function appStoreEnvironment(
  name: keyof typeof HOSTS,
  { bundleId, appId, issuerId, keyId, privateKey, rootCertificate }: AppStoreSettings,
  { fetch }: Outside,
): AppStoreEnvironment {
  /** The library's own requests have no time limit. */
  class TimedClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, body, headers]: Parameters<Fetching>
    ): ReturnType<Fetching> {
      const signal = AbortSignal.timeout(OUTSIDE_TIMEOUT_MS);
      const url = `${HOSTS[name]}${path}?${query.toString()}`;
      return fetch(url, { method, body, headers, signal }) as unknown as ReturnType<Fetching>;
    }
  }
  const client = new TimedClient(privateKey, keyId, issuerId, bundleId, name);
  // No online revocation check: signed data only names a purchase, whose state Apple is then asked.
  const verifier = new SignedDataVerifier([rootCertificate], false, name, bundleId, appId);

  async function toSubscription(latest: LastTransactionsItem): Promise<Subscription | null> {
    const { status = 0, signedTransactionInfo = '', signedRenewalInfo = '' } = latest;
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    const tier = tierOfProduct(transaction.productId);
    if (!tier) return null;

    const state = STATES[status] ?? 'ended';
    const isCancelled = state === 'renewing' && renewal.autoRenewStatus === AutoRenewStatus.OFF;
    const endsAt = state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
    return {
      tier,
      state: isCancelled ? 'cancelled' : state,
      periodEndsAt: new Date(endsAt ?? 0),
      isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      isTest: name === Environment.SANDBOX,
      buyerId: transaction.appAccountToken,
    };
  }

  return {
    name,
    verifier,
    async read(id) {
      try {
        const { data: groups } = await client.getAllSubscriptionStatuses(id);
        if (!groups) throw new Error('The subscription status response has no "data" field');
        const latest = groups
          .flatMap((group) => group.lastTransactions ?? [])
          .find(({ originalTransactionId }) => originalTransactionId === id);
        return latest ? await toSubscription(latest) : null;
      } catch (cause) {
        if (cause instanceof APIException && NO_SUCH_PURCHASE.has(cause.apiError)) return null;
        throw new ApiError('store_unavailable', { cause });
      }
    },
  };
}
