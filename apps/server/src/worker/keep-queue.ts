import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { REQUEST_TIMEOUT_MS } from '../db/connection.ts';
import type { Job } from '../job.ts';
import type { Services } from '../services.ts';

const SWEEP_EVERY_MS = 2000;

/** PostgreSQL drops the session of a machine that has been silent for half a minute. */
const KEEPALIVES = `
  set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3`;

const SHOW_PRESENCE = 'select pg_advisory_lock(hashtextextended($1, 0))';

const ABSENT_POOLS = `
  with holders as materialized (
    select distinct locked_by as id from graphile_worker.jobs where locked_by <> $1
  )
  select id from holders where pg_try_advisory_xact_lock_shared(hashtextextended(id, 0))`;

const CAP_BACKOFF = `
  select graphile_worker.reschedule_jobs(
    array[id], run_at => now() + period, attempts => least(attempts, 10000)
  )
  from graphile_worker.jobs join unnest($1::text[], $2::interval[]) as given (key, period) using (key)
  where run_at > now() + period`;

/** A connection that breaks just as a job is taken leaves it locked by a pool that never got it. */
const REBOOK_DROPPED = `
  select graphile_worker.add_job(task_identifier, job_key => key, max_attempts => max_attempts)
  from graphile_worker.jobs
  where locked_by = $1 and locked_at < now() - interval '30 seconds'
    and key is not null and key <> all($2)`;

interface KeeperOptions extends Pick<Services, 'log'> {
  databaseUrl: string;
  jobs: Job[];
  /** The name under which this process locks jobs. */
  poolId: string;
  /** The names of the jobs that it is running. */
  running: Set<string>;
  signal: AbortSignal;
  onConnectionLost: () => void;
}

async function sweepOn(
  client: pg.Client,
  { jobs, log, poolId, running, signal }: KeeperOptions,
): Promise<void> {
  await client.query(KEEPALIVES);
  await client.query(SHOW_PRESENCE, [poolId]);
  const periods = [jobs.map(({ name }) => name), jobs.map((job) => `${job.everySeconds} seconds`)];
  let missed: string[] = [];
  while (!signal.aborted) {
    const { rows } = await client.query<{ id: string }>(ABSENT_POOLS, [poolId]);
    const absent = rows.map(({ id }) => id);
    // One that is missed only once may be starting up, or reconnecting.
    const dead = absent.filter((id) => missed.includes(id));
    missed = absent;
    if (dead.length > 0) {
      await client.query('select graphile_worker.force_unlock_workers($1)', [dead]);
      log.warn({ pools: dead }, 'freed the jobs of a dead worker');
    }
    await client.query(REBOOK_DROPPED, [poolId, [...running]]);
    await client.query(CAP_BACKOFF, periods);
    await pause(signal);
  }
}

function pause(signal: AbortSignal): Promise<void> {
  return setTimeout(SWEEP_EVERY_MS, undefined, { signal }).catch(() => {});
}

/**
 * Left alone, graphile-worker keeps a dead worker's jobs locked for four hours, and lets the wait
 * between retries grow to six. This frees the former within seconds, telling the living by a lock
 * that ends with their connection, and holds the latter to the job's own period.
 */
export async function keepQueue(options: KeeperOptions): Promise<void> {
  const { databaseUrl, log, signal } = options;
  while (!signal.aborted) {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: REQUEST_TIMEOUT_MS,
      query_timeout: REQUEST_TIMEOUT_MS,
    });
    const broken = new AbortController();
    client.on('error', () => broken.abort());
    try {
      await client.connect();
      await sweepOn(client, { ...options, signal: AbortSignal.any([signal, broken.signal]) });
    } catch (error) {
      log.warn({ err: error }, 'cannot reach the job queue');
      options.onConnectionLost();
      await pause(signal);
    } finally {
      await client.end();
    }
  }
}
