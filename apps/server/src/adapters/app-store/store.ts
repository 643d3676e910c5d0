import { Environment, type SignedDataVerifier } from '@apple/app-store-server-library';
import { ApiError } from '../../http/api-error.ts';
import type { Store } from '../../ports/store.ts';
import type { Outside } from '../outside.ts';
import { type AppStoreSettings, appStoreEnvironment } from './environment.ts';

/** A purchase's id is its environment and original transaction: `Production:2000000123`. */
export function appStore(settings: AppStoreSettings, outside: Outside): Store {
  // App Review and TestFlight buy in the sandbox, against the production server.
  const environments = ([Environment.PRODUCTION, Environment.SANDBOX] as const).map((name) =>
    appStoreEnvironment(name, settings, outside),
  );

  /** Rejects unless one environment's verifier accepts the transaction. */
  function purchaseOf(
    transactionIn: (verifier: SignedDataVerifier) => Promise<string | undefined>,
  ): Promise<string | null> {
    return Promise.any(
      environments.map(async ({ name, verifier }) => {
        const signed = await transactionIn(verifier);
        if (!signed) return null;
        const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(signed);
        return `${name}:${originalTransactionId}`;
      }),
    );
  }

  return {
    purchaseOfReceipt: (token) => purchaseOf(async () => token).catch(() => null),

    purchaseOfNotification: (signedPayload) =>
      purchaseOf(async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        return data?.signedTransactionInfo;
      }).catch(() => {
        throw new ApiError('invalid_signature', { field: 'body.signedPayload' });
      }),

    async read(purchaseId) {
      const [environment, id = ''] = purchaseId.split(':');
      return environments.find(({ name }) => name === environment)?.read(id) ?? null;
    },
  };
}
