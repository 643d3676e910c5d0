import { withLock } from '@fmp/server/db/lock';
import type { FeedContext } from '@fmp/server/features/feed/context';
import { followedLeagues } from '@fmp/server/features/feed/followed';
import { readMatches } from '@fmp/server/features/feed/readings';
import { DAY, HOUR, MINUTE, startOf } from '@fmp/server/features/feed/timing';
import type { Writable } from '@fmp/server/features/ingest/store/writing';
import { settle } from '@fmp/server/features/predictions/settle';
import { updatePredictions } from '@fmp/server/features/predictions/update-predictions';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import type { Clock } from '@fmp/server/ports/clock';
import type { Feed } from '@fmp/server/ports/feed';
import { summaryOf } from './report.ts';
import { matchesBetween } from './season.ts';

/** A postponed match gets its new date five calendar days ahead, so this interval misses no match. */
const RUNS_DAYS_AGO = [61, 56, 51, 46, 41, 36, 31, 26, 21, 16, 11, 6, 1];
/** Results from before the first run, which give its predictions their ratings. */
const WARM_UP_MS = 10 * DAY;
/** The time of day at which the previous date's matches have all ended. */
const RUN_TIME_MS = 59 * MINUTE;
/** Covers today and tomorrow in every time zone. The `feed-fixtures` job stores later matches. */
const LOOKAHEAD_MS = 2 * DAY;
export const MATCH_DURATION_MS = 2 * HOUR;

/** A run of the worker at `time`, which reads the matches that kick off between `from` and `to`. */
interface Run {
  time: number;
  from: number;
  to: number;
}

function planRuns(now: number, lastReadAt?: number): Run[] {
  const missedTimes = RUNS_DAYS_AGO.map(
    (days) => startOf(DAY, now) - days * DAY + RUN_TIME_MS,
  ).filter((time) => time > (lastReadAt ?? 0) && time < now);
  // Repeating the last reading completes a run that was interrupted.
  const times = lastReadAt ? [lastReadAt, ...missedTimes, now] : [...missedTimes, now];
  return times.map((time, index) => ({
    time,
    from: (times[index - 1] ?? lastReadAt ?? time - WARM_UP_MS) - MATCH_DURATION_MS,
    to: times[index + 1] ?? now + LOOKAHEAD_MS,
  }));
}

const createFixedClock = (time: number): Clock => ({ now: () => new Date(time) });

async function storeMatches(db: Writable, feed: Feed, run?: Run): Promise<void> {
  if (!run) return;
  const { time, from, to } = run;
  await readMatches({ db, feed, clock: createFixedClock(time) }, async () =>
    matchesBetween(from, to).map((match) => summaryOf(match, time)),
  );
}

/** Simulates and caches the matches that a first `replayHistory` stores. It needs no database. */
export function simulateHistory(now: number): void {
  for (const { from, to } of planRuns(now)) matchesBetween(from, to);
}

/** Stores, rates, settles and publishes as the worker would have from `lastReadAt` until `now`. */
export async function replayHistory(
  context: FeedContext,
  now: number,
  lastReadAt?: number,
): Promise<void> {
  const { db, feed } = context;
  const leagueIds = (await followedLeagues(context)).map(({ id }) => id);
  const runs = planRuns(now, lastReadAt);

  await storeMatches(db, feed, runs[0]);
  // Half of each step is spent waiting for the database, so independent steps run concurrently.
  for (const [index, { time }] of runs.entries()) {
    const clock = createFixedClock(time);
    await Promise.all([
      updateRatings(db),
      withLock(db, 'predictions', (tx) => settle(tx, clock.now())),
    ]);
    // `tx` commits after both, so the predictions cannot see the next run's results.
    await db.transaction((tx) =>
      Promise.all([
        updatePredictions({ db, clock }, leagueIds),
        storeMatches(tx, feed, runs[index + 1]),
      ]),
    );
  }
}
