import type { Queries } from '../db/database.ts';

interface TroubledJob {
  name: string;
  attempts: number;
  error: string;
  /** No worker has taken it for a minute. */
  overdue: boolean;
}

/** The jobs that are failing or overdue, or undefined if no worker has ever run. */
export async function troubledJobs(q: Queries): Promise<TroubledJob[] | undefined> {
  const [queue] = await q.query(
    q.raw.sql`select to_regclass('graphile_worker.jobs') is not null as exists`
      .returnsRow({ exists: 'pg/bool@1' })
      .build(),
  );
  if (!queue?.exists) return undefined;
  return q.query(
    q.raw.sql`
      select key as name, attempts::int, coalesce(last_error, '') as error, overdue
      from graphile_worker.jobs,
        lateral (select locked_at is null and run_at < now() - interval '1 minute') as due (overdue)
      where key is not null and (last_error is not null or overdue)
      order by key`
      .returnsRow({
        name: 'pg/text@1',
        attempts: 'pg/int4@1',
        error: 'pg/text@1',
        overdue: 'pg/bool@1',
      })
      .build(),
  );
}
