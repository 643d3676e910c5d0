import type { SubscriptionState } from '@fmp/contract/entitlements';
import { type Billing, StoreError, type Verify } from '@fmp/mobile/src/ports/billing';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { control } from './controls';
import { ask } from './StandInDialogs';

/** Plays the store's purchase sheet. The server really checks each receipt, with a local Google Play. */
export function billingStandIn(controlsUrl: string): Billing {
  const storeAccount = createAsyncStorage('store-account');

  async function verifyHeld(verify: Verify): Promise<SubscriptionState[]> {
    const token = await storeAccount.getItem('purchase');
    return token ? [await verify({ store: 'google', token })] : [];
  }

  return {
    store: 'google',
    listProducts: async () => [
      { tier: 'premium', price: '€4.99', trialDays: 3 },
      { tier: 'vip', price: '€9.99' },
    ],
    async purchase(order, verify) {
      const answer = await ask('Subscribe (no money is taken)', {
        pay: 'Pay',
        pending: 'Leave the payment pending',
        unheard: 'Pay, but tell the app only at its next launch',
        refuse: 'Refuse the payment',
        cancel: 'Cancel',
      });
      if (answer === 'cancel') return null;
      if (answer === 'refuse') throw new StoreError('Your card was declined.');
      const token = await control(`${controlsUrl}/purchases`, {
        ...order,
        isPending: answer === 'pending',
      });
      await storeAccount.setItem('purchase', token);
      return answer === 'unheard' ? null : verify({ store: 'google', token });
    },
    restore: verifyHeld,
    recover(verify) {
      verifyHeld(verify).catch(() => {});
      return () => {};
    },
    manage: () => Linking.openURL(`${controlsUrl}/`),
  };
}
