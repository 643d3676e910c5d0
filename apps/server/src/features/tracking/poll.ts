import type { MatchList } from '@fmp/contract/matches';
import { PLANS } from '@fmp/contract/plans';
import { createCache } from '../../db/cache.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import type { Caller } from '../../http/route.ts';
import type { UserServices } from '../account/locked-user.ts';
import { createStaleSince } from '../matches/freshness.ts';
import { createScoreboard, type Listing } from './scoreboard.ts';
import { readTrackedIds } from './tracked.ts';

const USERS_KEPT = 50_000;

interface Follower {
  matchIds: string[];
  /** Their last reply, and what it was made of. */
  last?: { listings: Listing[]; reply: PreparedReply<MatchList> };
}

function listOf(listings: Listing[], staleSince: string | null): MatchList {
  return {
    leagues: [...new Map(listings.map(({ league }) => [league.id, league])).values()],
    matches: listings.toSorted((a, b) => a.kickoff - b.kickoff).map(({ match }) => match),
    staleSince,
  };
}

/** Answers from memory: who tracks what is kept apart from the scores, which everybody shares. */
export function createTrackedPoll(
  services: UserServices,
): (caller: Caller) => Promise<PreparedReply<MatchList>> {
  const { db, changes } = services;
  const followers = createCache<Follower>(changes, { max: USERS_KEPT, keyedBy: 'user' });
  const readListings = createScoreboard(services);
  const readStaleSince = createStaleSince(services);

  return async ({ userId, plan }) => {
    const follower = await followers(userId, async () => ({
      matchIds: await readTrackedIds(db, userId),
    }));
    // A plan can run out with no event, so its limit is applied on reading too.
    const listings = await readListings(follower.matchIds.slice(0, PLANS[plan].trackedMatches));
    const staleSince = await readStaleSince();

    const { last } = follower;
    const isCurrent =
      last?.reply.value.staleSince === staleSince &&
      last.listings.length === listings.length &&
      last.listings.every((listing, index) => listing === listings[index]);
    if (isCurrent) return last.reply;
    follower.last = { listings, reply: new PreparedReply(listOf(listings, staleSince)) };
    return follower.last.reply;
  };
}
