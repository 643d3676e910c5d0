import type { FeedContext } from '@fmp/server/features/feed/context';
import { followLeagues } from '@fmp/server/features/feed/leagues';
import { readMatches } from '@fmp/server/features/feed/readings';
import { DAY, HOUR, MINUTE, startOf } from '@fmp/server/features/feed/timing';
import { predictionJobs } from '@fmp/server/features/predictions/jobs';
import { ratingJobs } from '@fmp/server/features/ratings/jobs';
import { allJobs } from '@fmp/server/jobs';
import type { Services } from '@fmp/server/services';
import { sampleFeed } from './feed.ts';
import { LEAGUES } from './leagues.ts';
import { reportOf, summaryOf } from './report.ts';
import { matchesBetween } from './season.ts';

const HISTORY = 61 * DAY;
/** Results from before the history, so that its first predictions have something to go on. */
const WARM_UP = 20 * DAY;
/** The time of day at which the previous date's matches have all ended. */
const DAILY_RUN = 59 * MINUTE;
const MATCH_LENGTH = 2 * HOUR;
/** Matches that kicked off this recently are replayed reading by reading, which gives them pressure. */
const RECENT = 5 * HOUR;
const READING_INTERVAL = 2 * MINUTE;

type Context = Services & FeedContext;

/** When the sample feed was last read into this database, if ever. */
async function lastReading({ db, feed }: Context): Promise<number | undefined> {
  const latest = await db.orm.public.FeedSync.where({ source: feed.source.name })
    .where((sync) => sync.syncedAt.isNotNull())
    .orderBy((sync) => sync.syncedAt.desc())
    .first();
  return latest?.syncedAt?.getTime();
}

/** Does once for each missed day what the worker would have: store, rate, settle and publish. */
async function replayDays(
  context: Context,
  now: number,
  readAt: number | undefined,
): Promise<void> {
  const start = startOf(DAY, now - HISTORY) + DAILY_RUN;
  let storedUntil = readAt ?? start - WARM_UP;
  for (let time = start; time < now - RECENT; time += DAY) {
    if (time < storedUntil) continue;
    const then = { ...context, clock: { now: () => new Date(time) } };
    const nextRun = time + DAY < now - RECENT ? time + DAY : now;
    const matches = matchesBetween(storedUntil - MATCH_LENGTH, nextRun);
    await readMatches(then, async () => matches.map((match) => summaryOf(match, time)));
    for (const job of [...ratingJobs(then), ...predictionJobs(then)]) await job.run();
    storedUntil = time;
  }
}

/** The matches run side by side, each from its own kick-off, which takes the fewest writes. */
async function replayRecentPlay(context: Context, now: number, readAt = 0): Promise<void> {
  const matches = matchesBetween(now - RECENT, now);
  for (let elapsed = MINUTE; elapsed < MATCH_LENGTH; elapsed += READING_INTERVAL) {
    const missed = matches.filter(
      ({ kickoff }) => kickoff + elapsed > readAt && kickoff + elapsed <= now,
    );
    await readMatches(context, async () =>
      missed.map((match) => reportOf(match, match.kickoff + elapsed)),
    );
  }
}

/**
 * Brings the sample leagues up to the present, as if the worker had been running all along.
 * It needs a connection with the batch timeout.
 */
export async function loadSampleWorld(services: Services): Promise<void> {
  const feed = sampleFeed(services.clock);
  const context = { ...services, feed };
  const now = services.clock.now().getTime();
  const readAt = await lastReading(context);

  await followLeagues(
    services,
    feed,
    LEAGUES.map(({ key }) => key),
  );
  await replayDays(context, now, readAt);
  await replayRecentPlay(context, now, readAt);
  for (const job of allJobs(services, feed)) await job.run();
}
