import { apiFootball } from './adapters/api-football/feed.ts';
import { API_FOOTBALL_SETTINGS } from './adapters/api-football/settings.ts';
import { Config } from './config.ts';
import { BATCH_TIMEOUT_MS } from './db/connection.ts';
import { readEnvironment } from './environment.ts';
import { runEntry } from './explained-error.ts';
import { allJobs } from './jobs.ts';
import { productionServices } from './production.ts';
import { onShutdown } from './shutdown.ts';
import { startWorker } from './worker/start-worker.ts';

await runEntry(async () => {
  const config = readEnvironment({ ...Config.entries, ...API_FOOTBALL_SETTINGS });
  const { API_FOOTBALL_KEY: key, API_FOOTBALL_URL: url } = config;
  const services = await productionServices(config, BATCH_TIMEOUT_MS);
  const { log } = services;
  if (!key) log.warn('API_FOOTBALL_KEY is not set, so matches come only from imports');

  const jobs = allJobs(services, key ? apiFootball({ key, url, log }) : undefined);
  const worker = await startWorker({
    databaseUrl: config.DATABASE_URL,
    jobs,
    log,
    onConnectionLost: services.resetPool,
  });
  onShutdown(async () => {
    await worker.stop();
    await services.close();
  });
  log.info({ jobs: jobs.map(({ name }) => name) }, 'working');
});
