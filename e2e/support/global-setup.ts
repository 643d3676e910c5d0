import { loadSampleWorld } from '@fmp/dev/sample/load-world';
import { createOutsideWorld } from '@fmp/dev/stand-ins/outside-world';
import { testClock } from '@fmp/dev/testing/test-clock';
import { throwawayDatabase } from '@fmp/dev/testing/throwaway-database';
import { webConfig } from '@fmp/dev/web-config';
import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import { pino } from 'pino';
import { build } from 'vite';

async function templates() {
  const empty = await throwawayDatabase();
  const samples = await throwawayDatabase(empty.url);
  const connection = await connect(samples.url, BATCH_TIMEOUT_MS);
  const { services } = await createOutsideWorld({
    ...connection,
    clock: testClock(),
    log: pino({ level: 'error' }),
  });
  await loadSampleWorld(services);
  await connection.close();
  return { empty, samples };
}

/** Builds the page once, and the databases that each test copies. */
export default async function setup() {
  const [{ empty, samples }] = await Promise.all([templates(), build(webConfig('production'))]);
  process.env.TEMPLATES = JSON.stringify({ empty: empty.url, samples: samples.url });
  return () => Promise.all([empty.drop(), samples.drop()]);
}
