import { givesAccess, type PaidTier } from '@fmp/contract/entitlements';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../api/problem';
import { useUserId } from '../../api/use-session';
import { StoreError } from '../../ports/billing';
import { useServices } from '../../ports/services';
import { useToast } from '../../ui/Toasts';
import { usePlan } from '../account/use-account';
import { useVerify } from './use-verify';

export type Purchasable = PaidTier | 'trial';
type Errand = Purchasable | 'restore' | 'manage';

export interface Checkout {
  start: (errand: Errand) => void;
  underWay?: Errand;
  /** Why the last errand failed, in words. */
  failure?: string;
  dismissFailure: () => void;
}

/** The user's dealings with the store, one at a time. */
export function useCheckout(heldTier: PaidTier = 'premium'): Checkout {
  const { t } = useTranslation(['plans', 'errors']);
  const { billing } = useServices();
  const verify = useVerify();
  const toast = useToast();
  const userId = useUserId() ?? '';
  const plan = usePlan();

  async function buy(wanted: Purchasable): Promise<void> {
    const withTrial = wanted === 'trial';
    const state = await billing.purchase(
      { tier: withTrial ? 'premium' : wanted, withTrial, userId },
      verify,
    );
    if (state === null) return;
    if (givesAccess(state)) toast(t(plan === 'vip' ? 'outcome.downgraded' : 'outcome.bought'));
    else toast(t(state === 'pending' ? 'outcome.pending' : 'errors:purchase_invalid'));
  }

  async function restore(): Promise<void> {
    const states = await billing.restore(verify);
    toast(t(states.some(givesAccess) ? 'outcome.restored' : 'outcome.nothingToRestore'));
  }

  function explain(error: Error): string {
    if (error instanceof StoreError) return error.message;
    const problem = problemOf(error);
    const isFinal = problem === 'purchase_invalid' || problem === 'purchase_belongs_to_another';
    return t(isFinal ? `errors:${problem}` : 'outcome.unchecked');
  }

  const { mutate, isPending, variables, error, reset } = useMutation({
    mutationFn(errand: Errand) {
      if (errand === 'manage') return billing.manage(heldTier);
      return errand === 'restore' ? restore() : buy(errand);
    },
  });
  return {
    start: mutate,
    underWay: isPending ? variables : undefined,
    failure: error ? explain(error) : undefined,
    dismissFailure: reset,
  };
}
