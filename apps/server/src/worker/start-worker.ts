import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  makeWorkerUtils,
  run,
  type Task,
  type TaskSpec,
  type WorkerEvents,
} from 'graphile-worker';
import { REQUEST_TIMEOUT_MS } from '../db/connection.ts';
import { Pool } from '../db/pool.ts';
import type { Job } from '../job.ts';
import type { Services } from '../services.ts';
import { keepQueue } from './keep-queue.ts';

/** Jobs query through their own pool, so the queue needs few connections at any concurrency. */
const QUEUE_POOL_SIZE = 4;
const RESTART_DELAY_MS = 1000;

interface WorkerOptions extends Pick<Services, 'log'> {
  databaseUrl: string;
  jobs: Job[];
  /** Called whenever the database fails to respond, so that the jobs' own pool can be reset. */
  onConnectionLost?: () => void;
}

interface RunnerOptions extends WorkerOptions {
  queuePool: Pool;
  signal: AbortSignal;
}

interface Worker {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/** The key keeps a job to one row in the queue, so it never runs beside itself or piles up. */
function getTaskSpec({ name }: Job): TaskSpec {
  return { jobKey: name, maxAttempts: 32_767 };
}

/** Each run schedules the next, since cron has no step under a minute. Missed runs are skipped. */
function createTask(job: Job): Task {
  const period = job.everySeconds * 1000;
  return async (_payload, helpers) => {
    await job.run();
    const lateBy = Math.max(Date.now() - helpers.job.run_at.getTime(), 0);
    const runAt = new Date(Date.now() + period - (lateBy % period));
    await helpers.addJob(job.name, {}, { ...getTaskSpec(job), runAt });
  };
}

function createQueueLogger(log: Services['log']): Logger {
  return new Logger(() => (level: string, message) => {
    if (level === 'error') log.error(message);
    else log.debug(message);
  });
}

/** Migrates the queue's schema, and adds each job that is not scheduled yet. */
async function scheduleJobs({ queuePool, jobs, log }: RunnerOptions): Promise<void> {
  const queue = await makeWorkerUtils({ pgPool: queuePool, logger: createQueueLogger(log) });
  await queue.migrate();
  for (const job of jobs) {
    await queue.addJob(job.name, {}, { ...getTaskSpec(job), jobKeyMode: 'unsafe_dedupe' });
  }
  await queue.release();
}

/** Runs jobs until `signal` aborts, or until graphile-worker cannot record a job's outcome. */
async function runQueue(options: RunnerOptions): Promise<void> {
  const { databaseUrl, queuePool, jobs, log, signal } = options;
  const events: WorkerEvents = new EventEmitter();
  const running = new Set<string>();
  events.on('job:start', ({ job }) => running.add(job.task_identifier));
  events.on('job:complete', ({ job }) => running.delete(job.task_identifier));

  const runnerExit = new AbortController();
  let keeper: Promise<void> | undefined;
  events.once('pool:create', ({ workerPool }) => {
    keeper = keepQueue({
      databaseUrl,
      jobs,
      log,
      running,
      poolId: workerPool.id,
      signal: runnerExit.signal,
      onConnectionLost() {
        queuePool.resetConnections();
        options.onConnectionLost?.();
      },
    });
  });

  try {
    const runner = await run({
      pgPool: queuePool,
      taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
      // One slot per job, so that a slow job delays no other.
      concurrency: jobs.length,
      pollInterval: 1000,
      parsedCronItems: [],
      noHandleSignals: true,
      events,
      logger: createQueueLogger(log),
      // Without batching, a failure to record an outcome is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const abortListener = addAbortListener(signal, () => void runner.stop());
    events.once('stop', () => abortListener[Symbol.dispose]());
    await runner.promise;
  } finally {
    runnerExit.abort();
    await keeper;
  }
}

async function superviseQueue(options: RunnerOptions): Promise<void> {
  const { log, signal } = options;
  while (!signal.aborted) {
    try {
      await runQueue(options);
    } catch (error) {
      log.warn({ err: error }, 'cannot start the job queue');
      await sleep(RESTART_DELAY_MS);
    }
  }
}

/** Repeats the jobs until stopped. Any number of workers may share one database. */
export async function startWorker(options: WorkerOptions): Promise<Worker> {
  const shutdown = new AbortController();
  const queuePool = new Pool({
    connectionString: options.databaseUrl,
    connectionTimeoutMillis: REQUEST_TIMEOUT_MS,
    max: QUEUE_POOL_SIZE,
  });
  const runnerOptions = { ...options, queuePool, signal: shutdown.signal };
  await scheduleJobs(runnerOptions);
  const supervisor = superviseQueue(runnerOptions).then(() => queuePool.end());

  return {
    async stop() {
      shutdown.abort();
      await supervisor;
    },
  };
}
