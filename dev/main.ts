import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import { claimDatabase } from '@fmp/server/db/purpose';
import { DatabaseUrl, port, readEnvironment } from '@fmp/server/environment';
import { runEntry } from '@fmp/server/explained-error';
import { listen } from '@fmp/server/http/listen';
import { systemClock as clock } from '@fmp/server/ports/clock';
import { onShutdown } from '@fmp/server/shutdown';
import { pino } from 'pino';
import * as v from 'valibot';
import { createServer, mergeConfig } from 'vite';
import { LOOPBACK, startBackend } from './backend.ts';
import { createDatabaseIfMissing, localDatabaseUrl, migrate, runSql } from './postgres.ts';
import { loadSampleWorld } from './sample/load-world.ts';
import { servingConfig, webConfig } from './web-config.ts';

async function claimForDevelopment(databaseUrl: string): Promise<void> {
  const connection = await connect(databaseUrl, BATCH_TIMEOUT_MS);
  await claimDatabase(connection.db, 'development');
  await connection.close();
}

async function prepareDatabase(url: string): Promise<void> {
  await createDatabaseIfMissing(url);
  // A database that has tables is checked first, so that a production one is never migrated here.
  const [hasTables] = await runSql(url, `select from pg_tables where tablename = 'Setting'`);
  if (hasTables) await claimForDevelopment(url);
  await migrate(url);
  await claimForDevelopment(url);
}

await runEntry(async () => {
  const settings = readEnvironment({
    DATABASE_URL: v.optional(DatabaseUrl, localDatabaseUrl('match_probability_dev')),
    PORT: port(3000),
    APP_PORT: port(5173),
  });
  const databaseUrl = settings.DATABASE_URL;
  // A taken port should be heard of now, not after the samples have loaded.
  for (const setting of ['PORT', 'APP_PORT'] as const) {
    const probe = await listen(() => {}, { port: settings[setting], host: LOOPBACK, setting });
    await probe.stop();
  }

  await prepareDatabase(databaseUrl);
  const backend = await startBackend({
    databaseUrl,
    port: settings.PORT,
    clock,
    log: pino({ level: 'warn' }),
  });
  const web = await createServer(
    mergeConfig(webConfig('development'), servingConfig(backend, settings.APP_PORT)),
  );
  await web.listen();

  const batch = await connect(databaseUrl, BATCH_TIMEOUT_MS);
  const jobServices = { ...backend.services, ...batch };
  console.log('Loading the sample leagues...');
  await loadSampleWorld(jobServices);

  console.log(`Database: ${Object.assign(new URL(databaseUrl), { password: '' }).href}`);
  console.log(`API: ${backend.url}`);
  console.log(`App: ${web.resolvedUrls?.local[0]}`);
  onShutdown(async () => {
    await web.close();
    await backend.stop();
    await batch.close();
  });
});
