import { filterMatches, type Ranking } from '@fmp/contract/filter';
import { unlocks } from '@fmp/contract/plans';
import { getHistory, getScorecard, type History, type Scorecard } from '@fmp/contract/record';
import { createCache } from '../../db/cache.ts';
import type { Topic } from '../../db/changes.ts';
import { ApiError } from '../../http/api-error.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import { type Caller, type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { dayBounds, localDate } from '../../time/local-day.ts';
import { knownZone } from '../account/preferences.ts';
import { createStaleSince } from '../matches/freshness.ts';
import type { ListingReader } from '../matches/listings.ts';
import { createMatchRanker } from './filter.ts';
import { readHistory } from './history.ts';
import { createScorecardReader } from './scorecard.ts';

/** Per endpoint. A reply that lists 1,200 matches takes about 400 KB. */
const MAX_CACHED_REPLIES = 64;

function zoneOf(query: { timeZone?: string }, caller: Caller): string {
  return knownZone(query.timeZone ?? caller.timeZone, 'query.timeZone');
}

export function predictionRoutes(
  services: Pick<Services, 'db' | 'changes' | 'clock'>,
  readListings: ListingReader,
): Route[] {
  const { db, changes, clock } = services;
  const readStaleSince = createStaleSince(services);
  const readScorecard = createScorecardReader(services, readListings);
  const rankMatches = createMatchRanker(services, readListings);

  /** Everybody who asks the same question shares one reply, until a topic changes. */
  function sharedReplies<Value>(...clearedBy: Topic[]) {
    const replies = createCache<PreparedReply<Value>>(changes, {
      max: MAX_CACHED_REPLIES,
      clearedBy,
    });
    return (question: unknown[], read: () => Promise<Value>) =>
      replies(JSON.stringify(question), async () => new PreparedReply(await read()));
  }
  const scorecards = sharedReplies<Scorecard>('predictions', 'match');
  const histories = sharedReplies<History>('predictions');
  const rankings = sharedReplies<Ranking>('match', 'ratings');

  return [
    route(getScorecard, ({ query, caller }) => {
      const { market, line, date } = query;
      const day = dayBounds(date, zoneOf(query, caller));
      return scorecards([market, line, day], () => readScorecard(query, day));
    }),

    route(getHistory, ({ query, caller }) => {
      const { market, line, from, to } = query;
      const zone = zoneOf(query, caller);
      return histories([market, line, from, to, zone], () =>
        readHistory(db, query, { from, to }, zone),
      );
    }),

    route(filterMatches, async ({ query, caller }) => {
      if (!unlocks(caller.plan, 'vip')) throw new ApiError('vip_required');
      const { market, line, outcome } = query;
      const zone = zoneOf(query, caller);
      const date = localDate(clock.now(), zone);
      const day = dayBounds(date, zone);
      const staleSince = await readStaleSince();
      return rankings([market, line, outcome, date, day, staleSince], async () => ({
        ...(await rankMatches(query, day)),
        date,
        staleSince,
      }));
    }),
  ];
}
