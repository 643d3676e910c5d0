import { getAccount } from '@fmp/contract/account';
import { getAnalysis, listAnalyses } from '@fmp/contract/analyses';
import { getEntitlements } from '@fmp/contract/entitlements';
import { filterMatches } from '@fmp/contract/filter';
import { openInfo } from '@fmp/contract/info';
import { openInsights } from '@fmp/contract/insights';
import { getLeague, listLeagues, listStars } from '@fmp/contract/leagues';
import { getMatch } from '@fmp/contract/match-detail';
import { listMatches } from '@fmp/contract/matches';
import { getHistory, getScorecard } from '@fmp/contract/record';
import { getRewardOffer } from '@fmp/contract/rewards';
import { listTracked } from '@fmp/contract/tracking';
import type { QueryKey } from '@tanstack/react-query';
import * as v from 'valibot';

interface PersistedEndpoint {
  path: string;
  /** The schema of the cached data. */
  response: v.GenericSchema;
}

const pagedAnalyses = {
  path: listAnalyses.path,
  response: v.object({ pages: v.array(listAnalyses.response), pageParams: v.array(v.unknown()) }),
};

const ACCOUNT_ENDPOINTS: PersistedEndpoint[] = [
  getAccount,
  getAnalysis,
  getEntitlements,
  listStars,
  listTracked,
  pagedAnalyses,
];

const PERSISTED_ENDPOINTS: PersistedEndpoint[] = [
  ...ACCOUNT_ENDPOINTS,
  filterMatches,
  getHistory,
  getLeague,
  getMatch,
  getRewardOffer,
  getScorecard,
  listLeagues,
  listMatches,
  openInfo,
  openInsights,
];

/** Returns undefined for a query that is not persisted. */
export function getPersistedSchema([path]: QueryKey): v.GenericSchema | undefined {
  return PERSISTED_ENDPOINTS.find((endpoint) => endpoint.path === path)?.response;
}

/** Whether the query holds the user's own data, which is evicted last. */
export function isAccountQuery([path]: QueryKey): boolean {
  return ACCOUNT_ENDPOINTS.some((endpoint) => endpoint.path === path);
}
