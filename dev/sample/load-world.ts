import type { FeedContext } from '@fmp/server/features/feed/context';
import { followLeagues } from '@fmp/server/features/feed/leagues';
import { storeFacts } from '@fmp/server/features/feed/match-facts';
import { HOUR, MINUTE } from '@fmp/server/features/feed/timing';
import { idsOfKeys } from '@fmp/server/features/ingest/store/keys';
import { feedFreshness } from '@fmp/server/features/matches/freshness';
import { allJobs } from '@fmp/server/jobs';
import type { Services } from '@fmp/server/services';
import { sampleFeed } from './feed.ts';
import { LEAGUES } from './leagues.ts';
import { MATCH_DURATION_MS, replayHistory } from './replay-history.ts';
import { reportOf } from './report.ts';
import { matchesBetween } from './season.ts';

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

/** The matches run side by side, each from its own kick-off, which takes the fewest writes. */
async function replayRecentPlay(context: FeedContext, now: number): Promise<void> {
  const { db, feed } = context;
  const lastPoll = await feedFreshness.read(db);
  const polledAt = lastPoll ? Date.parse(lastPoll.answeredAt) : 0;
  const matches = matchesBetween(now - RECENT, now);
  const keys = matches.map(({ key }) => key);
  const idsByKey = await idsOfKeys(db, feed.source, 'match', keys);
  for (let elapsed = MINUTE; elapsed < MATCH_DURATION_MS; elapsed += READING_INTERVAL) {
    const missedReadings = matches.flatMap((match) => {
      const id = idsByKey.get(match.key);
      const time = match.kickoff + elapsed;
      if (!id || time <= polledAt || time > now) return [];
      return [{ id, reading: reportOf(match, time), swapped: false }];
    });
    await storeFacts(db, new Date(now), missedReadings);
  }
}

/**
 * Brings the sample matches and their predictions up to the present, as if the worker had been
 * running all along. It needs a connection with the batch timeout.
 */
export async function replaySampleWorld(services: Omit<FeedContext, 'feed'>): Promise<void> {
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
  await replayRecentPlay(context, now);
}

/** For a database without a worker: replays the samples, then runs every job once. */
export async function loadSampleWorld(services: Services): Promise<void> {
  await replaySampleWorld(services);
  for (const job of allJobs(services, sampleFeed(services.clock))) await job.run();
}
