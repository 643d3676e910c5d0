import type { FeedContext } from '@fmp/server/features/feed/context';
import { followedLeagues } from '@fmp/server/features/feed/followed';
import { followLeagues } from '@fmp/server/features/feed/leagues';
import { storeFacts } from '@fmp/server/features/feed/match-facts';
import { readMatches } from '@fmp/server/features/feed/readings';
import { DAY, HOUR, MINUTE, startOf } from '@fmp/server/features/feed/timing';
import { idsOfKeys } from '@fmp/server/features/ingest/store/keys';
import { updatePredictions } from '@fmp/server/features/predictions/update-predictions';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import { allJobs } from '@fmp/server/jobs';
import type { Services } from '@fmp/server/services';
import { sampleFeed } from './feed.ts';
import { LEAGUES } from './leagues.ts';
import { reportOf, summaryOf } from './report.ts';
import { matchesBetween } from './season.ts';

/** Predictions are published a week ahead, so a run every five days misses no match. */
const RUNS_DAYS_AGO = [61, 56, 51, 46, 41, 36, 31, 26, 21, 16, 11, 6, 1, 0];
/** Results from before the history, so that its first predictions have something to go on. */
const WARM_UP = 20 * DAY;
/** The time of day at which the previous date's matches have all ended. */
const RUN_TIME = 59 * MINUTE;
const MATCH_LENGTH = 2 * HOUR;
/** Matches that kicked off this recently are replayed reading by reading, which gives them pressure. */
const RECENT = 5 * HOUR;
const READING_INTERVAL = 2 * MINUTE;

/** When the sample feed was last read into this database, if ever. */
async function lastReading({ db, feed }: FeedContext): Promise<number | undefined> {
  const latest = await db.orm.public.FeedSync.where({ source: feed.source.name })
    .where((sync) => sync.syncedAt.isNotNull())
    .orderBy((sync) => sync.syncedAt.desc())
    .first();
  return latest?.syncedAt?.getTime();
}

/** Stores, rates, publishes and settles as the worker would have, on a clock set in the past. */
async function replayHistory(context: FeedContext, now: number, readAt?: number): Promise<void> {
  const sampleLeagues = (await followedLeagues(context)).map(({ id }) => id);
  const planned = RUNS_DAYS_AGO.map((days) => startOf(DAY, now) - days * DAY + RUN_TIME).filter(
    (time) => time < now - RECENT,
  );
  // Repeating the last reading completes a run that was cut off.
  const runs = readAt ? [readAt, ...planned.filter((time) => time > readAt)] : planned;

  for (const [index, time] of runs.entries()) {
    const previous = runs[index - 1] ?? readAt ?? time - WARM_UP;
    const matches = matchesBetween(previous - MATCH_LENGTH, runs[index + 1] ?? now);
    const then = { ...context, clock: { now: () => new Date(time) } };
    await readMatches(then, async () => matches.map((match) => summaryOf(match, time)));
    await updateRatings(context.db);
    await updatePredictions(then, sampleLeagues);
  }
}

/** The matches run side by side, each from its own kick-off, which takes the fewest writes. */
async function replayRecentPlay(context: FeedContext, now: number, readAt = 0): Promise<void> {
  const { db, feed } = context;
  const matches = matchesBetween(now - RECENT, now);
  const keys = matches.map(({ key }) => key);
  const idsByKey = await idsOfKeys(db, feed.source, 'match', keys);
  for (let elapsed = MINUTE; elapsed < MATCH_LENGTH; elapsed += READING_INTERVAL) {
    const missedReadings = matches.flatMap((match) => {
      const id = idsByKey.get(match.key);
      const time = match.kickoff + elapsed;
      if (!id || time <= readAt || time > now) return [];
      return [{ id, reading: reportOf(match, time), swapped: false }];
    });
    await storeFacts(db, new Date(now), missedReadings);
  }
}

/**
 * Brings the sample leagues up to the present, as if the worker had been running all along.
 * It needs a connection with the batch timeout. Jobs in `skippedJobNames` are not run.
 */
export async function loadSampleWorld(
  services: Services,
  skippedJobNames: string[] = [],
): Promise<void> {
  const feed = sampleFeed(services.clock);
  const context = { ...services, feed };
  const now = services.clock.now().getTime();
  const readAt = await lastReading(context);

  await followLeagues(
    services,
    feed,
    LEAGUES.map(({ key }) => key),
  );
  await replayHistory(context, now, readAt);
  await replayRecentPlay(context, now, readAt);
  for (const job of allJobs(services, feed)) {
    if (!skippedJobNames.includes(job.name)) await job.run();
  }
}
