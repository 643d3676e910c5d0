import type { MatchList } from '@fmp/contract/matches';
import { PLANS } from '@fmp/contract/plans';
import { createBatchCache, MAX_CACHED_USERS } from '../../db/cache.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import type { Caller } from '../../http/route.ts';
import type { UserServices } from '../account/locked-user.ts';
import { createStaleSince } from '../matches/freshness.ts';
import { compareKickoffs, type ListingReader, toMatchList } from '../matches/listings.ts';
import { readTrackedIdsByUser } from './tracked.ts';

/**
 * Serves from two caches: each user's match ids, and the matches, which all users share.
 * Responses are not cached, because a live match changes between any two polls.
 */
export function createTrackedPoll(
  services: UserServices,
  readListings: ListingReader,
): (caller: Caller) => Promise<PreparedReply<MatchList>> {
  const { db, changes } = services;
  const getTrackedIds = createBatchCache(
    changes,
    { max: MAX_CACHED_USERS, keyedBy: 'user' },
    (userIds) => readTrackedIdsByUser(db, userIds),
  );
  const readStaleSince = createStaleSince(services);

  return async ({ userId, plan }) => {
    const matchIds = (await getTrackedIds(userId)) ?? [];
    // A plan can expire without a change notification, so its limit is also applied on read.
    const listings = await readListings(matchIds.slice(0, PLANS[plan].trackedMatches));
    listings.sort(compareKickoffs);
    return new PreparedReply(toMatchList(listings, await readStaleSince()));
  };
}
