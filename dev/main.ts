import { API_FOOTBALL_SETTINGS } from '@fmp/server/adapters/api-football/settings';
import { DatabaseUrl, port, readEnvironment } from '@fmp/server/environment';
import { runEntry } from '@fmp/server/explained-error';
import { listen } from '@fmp/server/http/listen';
import * as v from 'valibot';
import { LOOPBACK } from './loopback.ts';
import { localDatabaseUrl } from './postgres.ts';
import { startSampleLoader } from './sample/start-loader.ts';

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

  const loadSamples = key ? undefined : startSampleLoader();
  // These two imports take seconds. As static imports, they would delay the loader.
  const { prepareDevDatabase } = await import('./dev-database.ts');
  await prepareDevDatabase(databaseUrl);
  console.log(`Database: ${Object.assign(new URL(databaseUrl), { password: '' }).href}`);

  const samplesLoaded = loadSamples?.(databaseUrl);
  const serversStarted = import('./serve.ts').then(({ startDevServers }) =>
    startDevServers({
      databaseUrl,
      apiPort: settings.PORT,
      appPort: settings.APP_PORT,
      feed: { key, url: settings.API_FOOTBALL_URL },
      samplesLoaded,
    }),
  );
  await Promise.all([samplesLoaded, serversStarted]);
});
