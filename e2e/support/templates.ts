import { siblingUrl } from '@fmp/dev/postgres';
import { loadSampleWorld } from '@fmp/dev/sample/load-world';
import { createOutsideWorld } from '@fmp/dev/stand-ins/outside-world';
import { testClock } from '@fmp/dev/testing/test-clock';
import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import pg from 'pg';
import { pino } from 'pino';

async function loadSamplesIfEmpty(url) {
  const connection = await connect(url, BATCH_TIMEOUT_MS);
  try {
    if (await connection.db.orm.public.League.first()) return;
    const { services } = await createOutsideWorld({
      ...connection,
      clock: testClock(),
      log: pino({ level: 'error' }),
    });
    await loadSampleWorld(services);
  } finally {
    await connection.close();
  }
}

/** The database to copy. The first worker that needs the samples loads them while the rest wait. */
export async function templateFor(world) {
  const url = JSON.parse(process.env.TEMPLATES)[world];
  if (world === 'samples') {
    const lock = new pg.Client(siblingUrl(url, 'postgres'));
    await lock.connect();
    await lock.query('select pg_advisory_lock(hashtext($1))', [url]);
    await loadSamplesIfEmpty(url).finally(() => lock.end());
  }
  return url;
}
