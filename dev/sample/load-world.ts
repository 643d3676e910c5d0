import { saveMatches } from '@fmp/server/features/ingest/store/save-matches';
import { allJobs } from '@fmp/server/jobs';
import type { Services } from '@fmp/server/services';
import { sampleFeed } from './feed.ts';

/** Brings the sample leagues up to the present. It needs a connection with the batch timeout. */
export async function loadSampleWorld(services: Services): Promise<void> {
  const feed = sampleFeed(services.clock);
  for (const { key, seasons } of await feed.leagues()) {
    for (const { year } of seasons) {
      await saveMatches(
        services.db,
        feed.source,
        await feed.fixtures({ league: key, season: year }),
      );
    }
  }
  for (const job of allJobs(services, feed)) await job.run();
}
