import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { runSql } from '@fmp/dev/postgres';
import { throwawayDatabase } from '@fmp/dev/testing/throwaway-database';
import { waitUntil } from '@fmp/dev/testing/wait-until';
import pg from 'pg';
import { pino } from 'pino';
import { beforeEach, expect, inject, onTestFinished, test, vi } from 'vitest';
import { BATCH_TIMEOUT_MS, connect } from '../db/connection.ts';
import { startWorker } from './start-worker.ts';
import { troubledJobs } from './troubled-jobs.ts';

const log = pino({ level: 'silent' });

let databaseUrl;
beforeEach(async () => {
  const database = await throwawayDatabase(inject('templateUrl'));
  databaseUrl = database.url;
  onTestFinished(() => database.drop());
});

async function work(...jobs) {
  const worker = await startWorker({ databaseUrl, jobs, log });
  onTestFinished(() => worker.stop());
}

async function forkWorker(everySeconds, onRun) {
  const entry = createRequire(import.meta.url).resolve('@fmp/dev/testing/worker-process');
  const child = fork(entry, [databaseUrl, everySeconds], { execArgv: ['--import', 'tsx'] });
  onTestFinished(() => void child.kill('SIGKILL'));
  await new Promise((resolve) => {
    child.on('message', (message) => (message === 'started' ? resolve() : onRun(child)));
  });
  return child;
}

test('two workers never run a job side by side, however long it takes', async () => {
  const runs = [];
  await Promise.all([1, 2].map(() => forkWorker(0.1, (child) => runs.push(child))));

  // The first run outlasts several looks for dead workers.
  for (const [turn, duration] of [6500, 300, 300, 300].entries()) {
    await waitUntil(() => runs.length > turn);
    await setTimeout(duration);
    expect(runs).toHaveLength(turn + 1);
    runs[turn].send('finish');
  }
});

test('the job of a killed worker is taken over without waiting for its next turn', async () => {
  const runs = [];
  const first = await forkWorker(3600, (child) => runs.push(child));
  await waitUntil(() => runs.length === 1);
  const second = await forkWorker(3600, (child) => runs.push(child));

  first.kill('SIGKILL');

  await waitUntil(() => runs.length === 2);
  expect(runs.map(({ pid }) => pid)).toEqual([first.pid, second.pid]);
});

test('a restart repeats nothing, and a long stop is made up for with one run', async () => {
  const hourly = { name: 'hourly', everySeconds: 3600, run: vi.fn() };
  async function runAWhile() {
    const quick = { name: 'quick', everySeconds: 0.1, run: vi.fn() };
    const worker = await startWorker({ databaseUrl, jobs: [hourly, quick], log });
    await waitUntil(() => quick.run.mock.calls.length >= 3);
    await worker.stop();
  }

  await runAWhile();
  await runAWhile();
  expect(hourly.run).toHaveBeenCalledTimes(1);

  await runSql(
    databaseUrl,
    `select graphile_worker.reschedule_jobs(array_agg(id), now() - interval '30.5 hours') from graphile_worker.jobs`,
  );
  await runAWhile();
  expect(hourly.run).toHaveBeenCalledTimes(2);
});

test('slow jobs keep no other waiting', async () => {
  const quick = { name: 'quick', everySeconds: 0.1, run: vi.fn() };
  const gate = new AbortController();
  const slow = ['a', 'b', 'c'].map((name) => ({
    name,
    everySeconds: 3600,
    run: vi.fn(() => once(gate.signal, 'abort')),
  }));
  await work(...slow, quick);

  await waitUntil(() => quick.run.mock.calls.length >= 3);

  gate.abort();
  for (const { run } of slow) expect(run).toHaveBeenCalledTimes(1);
});

test('a failing job is reported, and retried within its period until it works', async () => {
  const connection = await connect(databaseUrl, BATCH_TIMEOUT_MS);
  onTestFinished(() => connection.close());
  expect(await troubledJobs(connection.db)).toBeUndefined();
  const run = vi.fn().mockRejectedValue(new Error('No luck'));
  await work({ name: 'unlucky', everySeconds: 0.1, run });

  // Left to grow, the waits before a sixth attempt would add up to four minutes.
  await waitUntil(() => run.mock.calls.length >= 6);
  expect(await troubledJobs(connection.db)).toMatchObject([{ name: 'unlucky', error: 'No luck' }]);

  run.mockResolvedValue();
  await waitUntil(async () => (await troubledJobs(connection.db)).length === 0);
});

test('carries on after losing every connection', async () => {
  const quick = { name: 'quick', everySeconds: 0.1, run: vi.fn() };
  quick.run
    .mockImplementationOnce(() => setTimeout(500))
    .mockImplementationOnce(() =>
      runSql(
        databaseUrl,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid() and usename = current_user',
      ),
    );
  await work(quick);

  await expect.poll(() => quick.run.mock.calls.length, { timeout: 50_000 }).toBeGreaterThan(4);
});

test('books a job again that a living worker locked but never received', async () => {
  const run = vi
    .fn()
    .mockImplementationOnce(() =>
      runSql(databaseUrl, 'create table pool as select locked_by as id from graphile_worker.jobs'),
    );
  await work({ name: 'hourly', everySeconds: 3600, run });
  const queue = new pg.Client(databaseUrl);
  await queue.connect();
  onTestFinished(() => queue.end());

  await waitUntil(() => run.mock.settledResults[0]?.type === 'fulfilled');
  await waitUntil(async () => {
    const locked = await queue.query(`
      update graphile_worker._private_jobs
      set locked_by = (select id from pool), locked_at = now() - interval '1 minute'
      where run_at > now()`);
    return locked.rowCount === 1;
  });

  await expect.poll(() => run, { timeout: 50_000 }).toHaveBeenCalledTimes(2);
});
