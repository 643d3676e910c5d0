import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** In characters. Android cannot read back a stored value of more than 2 MB. */
const TOTAL_BUDGET = 1_500_000;
/** So that browsing many busy days cannot push out the user's analyses. */
const ENDPOINT_BUDGET = 800_000;

/** The cache as stored: its newest entries, as far as they fit. */
export function serializeWithinBudget(client: PersistedClient): string {
  const usedBy = new Map<unknown, number>();
  let used = 0;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A failed request's error holds its headers, token included.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      const ofEndpoint = (usedBy.get(query.queryKey[0]) ?? 0) + size;
      if (ofEndpoint > ENDPOINT_BUDGET || used + size > TOTAL_BUDGET) return false;
      usedBy.set(query.queryKey[0], ofEndpoint);
      used += size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
