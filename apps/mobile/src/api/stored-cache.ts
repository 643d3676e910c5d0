import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as v from 'valibot';
import { getPersistedSchema, isAccountQuery } from './persisted-endpoints';

type DehydratedQuery = DehydratedState['queries'][number];

// Budgets are in characters. Android cannot read back a stored value of more than 2 MB.
const TOTAL_BUDGET = 1_500_000;
const ENDPOINT_BUDGET = 800_000;
const ACCOUNT_ENDPOINT_BUDGET = 400_000;

/** Every poll saves the whole cache, so data that has not changed must not be serialized again. */
const jsonByData = new WeakMap<object, string>();

/** Returns the JSON of the pair `[query without its data, data]`. */
function serializeQuery(query: DehydratedQuery): string {
  const data = query.state.data as object;
  const dataJson = jsonByData.get(data) ?? JSON.stringify(data);
  jsonByData.set(data, dataJson);
  // A failed request's error holds its headers, including the access token.
  const state = {
    ...query.state,
    data: null,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return `[${JSON.stringify({ ...query, state })},${dataJson}]`;
}

function compareByPriority(a: DehydratedQuery, b: DehydratedQuery): number {
  return (
    Number(isAccountQuery(b.queryKey)) - Number(isAccountQuery(a.queryKey)) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

/** Selects the queries that fit the budgets: account data first, and then the newest. */
export function selectWithinBudget(queries: DehydratedQuery[]): DehydratedQuery[] {
  const sizeByPath = new Map<unknown, number>();
  let totalSize = 0;
  return [...queries].sort(compareByPriority).filter((query) => {
    const [path] = query.queryKey;
    const size = serializeQuery(query).length;
    const endpointSize = (sizeByPath.get(path) ?? 0) + size;
    const budget = isAccountQuery(query.queryKey) ? ACCOUNT_ENDPOINT_BUDGET : ENDPOINT_BUDGET;
    if (endpointSize > budget || totalSize + size > TOTAL_BUDGET) return false;
    sizeByPath.set(path, endpointSize);
    totalSize += size;
    return true;
  });
}

export function serializeCache(timestamp: number, queries: DehydratedQuery[]): string {
  return `{"timestamp":${timestamp},"entries":[${queries.map(serializeQuery).join(',')}]}`;
}

const QueryIdentity = v.object({
  queryKey: v.array(v.unknown()),
  queryHash: v.string(),
  state: v.object({ dataUpdatedAt: v.number() }),
});
const StoredQuery = v.custom<DehydratedQuery>((input) => v.is(QueryIdentity, input));

const StoredCache = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ timestamp: v.number(), entries: v.array(v.tuple([StoredQuery, v.unknown()])) }),
);

/**
 * Drops each entry whose data does not match its schema, such as one from an older app version.
 * Throws if `json` is corrupt as a whole, which makes the persister delete it.
 */
export function deserializeCache(json: string): PersistedClient {
  const { timestamp, entries } = v.parse(StoredCache, json);
  const queries = entries
    .filter(([{ queryKey }, data]) => v.is(getPersistedSchema(queryKey) ?? v.never(), data))
    .map(([query, data]) => ({ ...query, state: { ...query.state, data } }));
  return { timestamp, buster: '', clientState: { mutations: [], queries } };
}
