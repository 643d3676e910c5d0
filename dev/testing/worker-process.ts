import { once } from 'node:events';
import { startWorker } from '@fmp/server/worker/start-worker';
import { pino } from 'pino';

// A worker for tests to fork. Its one job tells the parent that it has begun, and ends when told to.
const [databaseUrl = '', everySeconds] = process.argv.slice(2);

await startWorker({
  databaseUrl,
  log: pino({ level: 'silent' }),
  jobs: [
    {
      name: 'held',
      everySeconds: Number(everySeconds),
      async run() {
        process.send?.('running');
        await once(process, 'message');
      },
    },
  ],
});
process.on('disconnect', () => process.exit());
process.send?.('started');
