import { EventEmitter } from 'node:events';
import { Logger, run, type Task, type TaskSpec, type WorkerEvents } from 'graphile-worker';
import type { Job } from '../job.ts';
import type { Services } from '../services.ts';
import { keepQueue } from './keep-queue.ts';

interface WorkerOptions extends Pick<Services, 'log'> {
  databaseUrl: string;
  jobs: Job[];
}

interface Worker {
  /** Waits for the jobs under way. */
  stop(): Promise<void>;
}

/** The key keeps a job to one row in the queue, so it never runs beside itself or piles up. */
function specOf({ name }: Job): TaskSpec {
  return { jobKey: name, maxAttempts: 32_767 };
}

/** Each run books the next, since cron has no step under a minute. Missed turns are skipped. */
function taskOf(job: Job): Task {
  const period = job.everySeconds * 1000;
  return async (_payload, helpers) => {
    await job.run();
    const lateBy = Math.max(Date.now() - helpers.job.run_at.getTime(), 0);
    const runAt = new Date(Date.now() + period - (lateBy % period));
    await helpers.addJob(job.name, {}, { ...specOf(job), runAt });
  };
}

/** Repeats the jobs until stopped. Any number of workers may share one database. */
export async function startWorker({ databaseUrl, jobs, log }: WorkerOptions): Promise<Worker> {
  const stopping = new AbortController();
  const events: WorkerEvents = new EventEmitter();
  const running = new Set<string>();
  events.on('job:start', ({ job }) => running.add(job.task_identifier));
  events.on('job:complete', ({ job }) => running.delete(job.task_identifier));
  let keeping: Promise<void> | undefined;
  events.once('pool:create', ({ workerPool }) => {
    keeping = keepQueue({
      databaseUrl,
      jobs,
      log,
      running,
      poolId: workerPool.id,
      signal: stopping.signal,
    });
  });

  const runner = await run({
    connectionString: databaseUrl,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    // With a lane for every job, a slow one keeps no other waiting.
    concurrency: jobs.length,
    maxPoolSize: jobs.length + 1,
    pollInterval: 1000,
    parsedCronItems: [],
    noHandleSignals: true,
    events,
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) log.error(message);
      else log.debug(message);
    }),
  });
  for (const job of jobs) {
    await runner.addJob(job.name, {}, { ...specOf(job), jobKeyMode: 'unsafe_dedupe' });
  }

  return {
    async stop() {
      await runner.stop();
      stopping.abort();
      await keeping;
    },
  };
}
