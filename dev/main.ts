import { apiFootball } from '@fmp/server/adapters/api-football/feed';
import { API_FOOTBALL_SETTINGS } from '@fmp/server/adapters/api-football/settings';
import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import { DatabaseUrl, port, readEnvironment } from '@fmp/server/environment';
import { runEntry } from '@fmp/server/explained-error';
import { listen } from '@fmp/server/http/listen';
import { allJobs } from '@fmp/server/jobs';
import { systemClock as clock } from '@fmp/server/ports/clock';
import { onShutdown } from '@fmp/server/shutdown';
import { startWorker } from '@fmp/server/worker/start-worker';
import { pino } from 'pino';
import * as v from 'valibot';
import { createServer, mergeConfig } from 'vite';
import { LOOPBACK, startBackend } from './backend.ts';
import { prepareDevDatabase } from './dev-database.ts';
import { localDatabaseUrl } from './postgres.ts';
import { sampleFeed } from './sample/feed.ts';
import { loadSampleWorld } from './sample/load-world.ts';
import { servingConfig, webConfig } from './web-config.ts';

await runEntry(async () => {
  const settings = readEnvironment({
    DATABASE_URL: v.optional(DatabaseUrl),
    ...API_FOOTBALL_SETTINGS,
    PORT: port(3000),
    APP_PORT: port(5173),
  });
  const key = settings.API_FOOTBALL_KEY;
  const databaseUrl =
    settings.DATABASE_URL ??
    localDatabaseUrl(key ? 'match_probability_dev_feed' : 'match_probability_dev');
  // A taken port should be heard of now, not after the samples have loaded.
  for (const setting of ['PORT', 'APP_PORT'] as const) {
    const probe = await listen(() => {}, { port: settings[setting], host: LOOPBACK, setting });
    await probe.stop();
  }

  await prepareDevDatabase(databaseUrl);
  console.log(`Database: ${Object.assign(new URL(databaseUrl), { password: '' }).href}`);

  const log = pino({ level: 'warn' });
  const backend = await startBackend({ databaseUrl, port: settings.PORT, clock, log });
  const web = await createServer(
    mergeConfig(webConfig('development'), servingConfig(backend, settings.APP_PORT)),
  );
  await web.listen();

  const batch = await connect(databaseUrl, BATCH_TIMEOUT_MS);
  const jobServices = { ...backend.services, ...batch };
  if (key) console.log('Using the real feed. Choose leagues with "npm run operator -- feed".');
  else {
    console.log('Loading the sample leagues...');
    await loadSampleWorld(jobServices);
  }
  const jobs = allJobs(
    jobServices,
    key ? apiFootball({ key, url: settings.API_FOOTBALL_URL, log }) : sampleFeed(clock),
  );
  const worker = await startWorker({ databaseUrl, jobs, log });

  onShutdown(async () => {
    await Promise.all([web.close(), worker.stop()]);
    await Promise.all([backend.stop(), batch.close()]);
  });
  const appUrl = web.resolvedUrls?.local[0];
  console.log(`Stand-in controls: ${appUrl}dev/`);
  console.log(`API: ${backend.url}`);
  console.log(`App: ${appUrl}`);
});
