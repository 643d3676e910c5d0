// The entry point of the process that `startSampleLoader` forks.
import { once } from 'node:events';
import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import { runEntry } from '@fmp/server/explained-error';
import { systemClock as clock } from '@fmp/server/ports/clock';
import { pino } from 'pino';
import { replaySampleWorld } from './load-world.ts';
import { simulateHistory } from './replay-history.ts';

// The parent has exited, perhaps on a signal that did not reach this process.
if (!process.connected) process.exit(1);
process.on('disconnect', () => process.exit(1));

await runEntry(async () => {
  simulateHistory(clock.now().getTime());
  const [databaseUrl] = await once(process, 'message');
  const connection = await connect(databaseUrl, BATCH_TIMEOUT_MS);
  await replaySampleWorld({ db: connection.db, clock, log: pino({ level: 'warn' }) });
  await connection.close();
  process.exit(0);
});
