import { apiFootball } from '@fmp/server/adapters/api-football/feed';
import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import { allJobs } from '@fmp/server/jobs';
import { systemClock as clock } from '@fmp/server/ports/clock';
import { onShutdown } from '@fmp/server/shutdown';
import { startWorker } from '@fmp/server/worker/start-worker';
import { pino } from 'pino';
import { createServer, mergeConfig } from 'vite';
import { startBackend } from './backend.ts';
import { sampleFeed } from './sample/feed.ts';
import { servingConfig, webConfig } from './web-config.ts';

interface DevServerOptions {
  databaseUrl: string;
  apiPort: number;
  appPort: number;
  /** API-Football's settings. Without `key`, the sample feed is used. */
  feed: { key?: string; url?: string };
  /** The worker starts after this resolves. */
  samplesLoaded?: Promise<void>;
}

/** Starts the API, the worker and the browser preview, and prints their addresses. */
export async function startDevServers({
  databaseUrl,
  apiPort,
  appPort,
  feed: { key, url },
  samplesLoaded,
}: DevServerOptions): Promise<void> {
  const log = pino({ level: 'warn' });
  const backend = await startBackend({ databaseUrl, port: apiPort, clock, log });
  const webServer = await createServer(
    mergeConfig(webConfig('development'), servingConfig(backend, appPort)),
  );
  await webServer.listen();

  const jobConnection = await connect(databaseUrl, BATCH_TIMEOUT_MS);
  const jobServices = { ...backend.services, ...jobConnection };
  if (key) console.log('Using the real feed. Choose leagues with "npm run operator -- feed".');
  await samplesLoaded;
  const jobs = allJobs(jobServices, key ? apiFootball({ key, url, log }) : sampleFeed(clock));
  const worker = await startWorker({ databaseUrl, jobs, log });

  onShutdown(async () => {
    await Promise.all([webServer.close(), worker.stop()]);
    await Promise.all([backend.stop(), jobConnection.close()]);
  });
  const appUrl = webServer.resolvedUrls?.local[0];
  console.log(`Stand-in controls: ${appUrl}dev/`);
  console.log(`API: ${backend.url}`);
  console.log(`App: ${appUrl}`);
}
