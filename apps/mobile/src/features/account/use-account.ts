import { type Account, getAccount } from '@fmp/contract/account';
import { PLANS, type PlanId } from '@fmp/contract/plans';
import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { keyOf, useApiQuery } from '../../api/use-api';
import { useNow } from '../../ui/use-now';

const MINUTE_MS = 60_000;
const PLAN_TRUSTED_MS = 24 * 60 * MINUTE_MS;

/** Until just after the day resets or the plan ends, within sensible bounds. */
function untilItChanges({ today, planEndsAt }: Account): number {
  const next = Math.min(Date.parse(today.resetsAt), Date.parse(planEndsAt ?? today.resetsAt));
  return Math.min(Math.max(next - Date.now() + 1000, MINUTE_MS / 4), 10 * MINUTE_MS);
}

export function useAccount(): UseQueryResult<Account> {
  return useApiQuery(
    getAccount,
    {},
    { refetchInterval: ({ state }) => (state.data ? untilItChanges(state.data) : MINUTE_MS) },
  );
}

/** Call after anything that spends, earns or buys. */
export function useRefreshAccount(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(() => client.invalidateQueries({ queryKey: keyOf(getAccount) }), [client]);
}

/** For display only: the server decides. Without it, the last known plan stands for a day. */
export function usePlan(): PlanId {
  const { data, dataUpdatedAt } = useAccount();
  const now = useNow(10 * MINUTE_MS);
  return data && now - dataUpdatedAt < PLAN_TRUSTED_MS ? data.plan : 'free';
}

/** What is left of the plan's analyses for today. Credits are spent only after these. */
export function allowanceLeft({ plan, today }: Account): number {
  return Math.max(0, PLANS[plan].dailyAnalyses - today.analysesUsed);
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
