import type { Job } from '../../job.ts';
import type { Feed } from '../../ports/feed.ts';
import { LIVE_PACE } from './budget.ts';
import { refreshClubs } from './club-facts.ts';
import type { FeedContext } from './context.ts';
import { refreshDetails, refreshPastDetails } from './details.ts';
import { refreshFixtures } from './fixtures.ts';
import { refreshScorers, refreshTables } from './league-facts.ts';
import { refreshLeagues } from './leagues.ts';
import { refreshLive } from './live.ts';
import { pruneLiveReadings } from './live-readings.ts';
import { refreshPreviews } from './previews.ts';
import { pruneSyncs } from './syncs.ts';
import { SECOND } from './timing.ts';

/** A run asks the feed only for what is due, so most runs ask for little or nothing. */
export function feedJobs(services: Omit<FeedContext, 'feed'>, feed: Feed): Job[] {
  const job = (
    name: string,
    everySeconds: number,
    steps: ((context: FeedContext) => Promise<void>)[],
  ): Job => ({
    name,
    everySeconds,
    async run() {
      for (const step of steps) await step({ ...services, feed });
    },
  });
  return [
    job('feed-fixtures', 60, [refreshLeagues, refreshFixtures]),
    job('feed-live', LIVE_PACE / SECOND, [refreshLive]),
    job('feed-details', 60, [refreshDetails]),
    job('feed-match-day', 120, [refreshPreviews, refreshTables]),
    job('feed-reference', 300, [
      pruneLiveReadings,
      pruneSyncs,
      refreshScorers,
      refreshClubs,
      refreshPastDetails,
    ]),
  ];
}
