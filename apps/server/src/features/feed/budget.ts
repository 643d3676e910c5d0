import { isInPlay } from '@fmp/contract/matches';
import { MATCH_BATCH, type Quota } from '../../ports/feed.ts';
import type { FeedContext, StoreContext } from './context.ts';
import { followedLeagues, matchesBetween } from './followed.ts';
import type { Priority } from './kinds.ts';
import { DAY, HOUR, MINUTE, SECOND, startOf } from './timing.ts';

/** As often as the provider's scores change. All other work leaves enough requests for it. */
export const LIVE_PACE = 15 * SECOND;

const MATCH_LENGTH = 2 * HOUR;
/** So that a small plan still gets its fixtures. */
const LARGEST_RESERVE = 0.8;
/** A plan may be raised, or reset at another hour than expected. */
const RECHECK_SPENT_AFTER = 15 * MINUTE;

/** The requests left now, or undefined if the feed has never stated a limit. */
export async function readQuota({
  db,
  clock,
  feed,
}: StoreContext): Promise<(Quota & { readAt: number }) | undefined> {
  const quota = await db.orm.public.FeedQuota.first({ source: feed.source.name });
  if (!quota) return undefined;
  const [now, readAt] = [clock.now().getTime(), quota.readAt.getTime()];
  return {
    dayLimit: quota.dayLimit,
    dayLeft: readAt < startOf(DAY, now) ? quota.dayLimit : quota.dayLeft,
    minuteLimit: quota.minuteLimit,
    minuteLeft: now - readAt >= MINUTE ? quota.minuteLimit : quota.minuteLeft,
    readAt,
  };
}

/** Calls the feed, and shares what it then says of its quota with every other process. */
export async function spend<Result>(
  { db, clock, feed }: FeedContext,
  call: () => Promise<Result>,
): Promise<Result> {
  const before = feed.quota?.();
  try {
    return await call();
  } finally {
    const quota = feed.quota?.();
    if (quota && quota !== before) {
      const update = { ...quota, readAt: clock.now() };
      await db.orm.public.FeedQuota.upsert({
        create: { source: feed.source.name, ...update },
        update,
      });
    }
  }
}

interface RemainingPlay {
  /** Milliseconds during which at least one match is in play. */
  playTime: number;
  matchCount: number;
}

/** Measures the followed matches that remain before the quota resets at midnight UTC. */
async function readRemainingPlay(context: StoreContext): Promise<RemainingPlay> {
  const now = context.clock.now().getTime();
  const midnight = startOf(DAY, now) + DAY;
  const matches = (
    await matchesBetween(context, await followedLeagues(context), [now - MATCH_LENGTH, midnight])
  ).filter((match) => match.status === 'scheduled' || isInPlay(match));

  let playTime = 0;
  let countedUntil = now;
  for (const { kickoff } of matches) {
    const end = Math.min(kickoff + MATCH_LENGTH, midnight);
    playTime += end - Math.max(kickoff, countedUntil);
    countedUntil = end;
  }
  return { playTime, matchCount: matches.length };
}

/** Estimates the requests that work of `priority` must leave for today's remaining matches. */
async function estimateReservedRequests(
  context: StoreContext,
  priority: Priority,
): Promise<number> {
  if (!priority.leaves) return 0;
  const { playTime, matchCount } = await readRemainingPlay(context);
  const scoreRequests = playTime / LIVE_PACE + matchCount;
  // Statistics take one request a minute for each batch of simultaneous matches.
  const statisticsRequests = Math.max(playTime, (matchCount * MATCH_LENGTH) / MATCH_BATCH) / MINUTE;
  return scoreRequests + (priority.reservesStatistics ? statisticsRequests : 0);
}

/** Gives a check, to make before each request, that work of this priority may still go on. */
export async function createAllowance(
  context: FeedContext,
  priority: Priority,
): Promise<() => Promise<boolean>> {
  if (!context.feed.quota) return async () => true;
  const { leaves } = priority;
  const reservedRequests = await estimateReservedRequests(context, priority);
  return async () => {
    const quota = await readQuota(context);
    if (!quota) return true;
    const { dayLimit, dayLeft, minuteLimit, minuteLeft, readAt } = quota;
    if (dayLeft <= 0) return context.clock.now().getTime() - readAt >= RECHECK_SPENT_AFTER;
    const reserve =
      Math.min(reservedRequests, LARGEST_RESERVE * dayLimit) + (leaves?.day ?? 0) * dayLimit;
    return dayLeft > reserve && minuteLeft > (leaves?.minute ?? 0) * minuteLimit;
  };
}

/** The least time between live polls that lets the quota last the day. */
export async function affordablePace(context: FeedContext): Promise<number> {
  const quota = await readQuota(context);
  if (!quota || quota.dayLeft <= 0) return 0;
  const { playTime, matchCount } = await readRemainingPlay(context);
  return playTime / Math.max(quota.dayLeft - matchCount, quota.dayLeft / 2);
}
