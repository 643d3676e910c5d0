import type { Queries, Row } from '../../db/database.ts';
import type { Source } from '../ingest/match-record.ts';
import { inBatches } from '../ingest/store/writing.ts';
import type { StoreContext } from './context.ts';
import type { Kind } from './kinds.ts';
import { DAY, HOUR } from './timing.ts';

/** `state` is no request of its own: it dates the last reply that told how a match stands. */
interface Pieces {
  source: Source;
  kind: Kind | 'state';
  keys: string[];
}

export async function readSyncs(
  q: Queries,
  { source, kind, keys }: Pieces,
): Promise<Map<string, Row<'FeedSync'>>> {
  const rows = await inBatches(keys, (batch) =>
    q.orm.public.FeedSync.where({ source: source.name, kind })
      .where((sync) => sync.key.in(batch))
      .all(),
  );
  return new Map(rows.map((row) => [row.key, row]));
}

export async function writeSyncs(
  q: Queries,
  { source, kind, keys }: Pieces,
  outcome: { syncedAt: Date } | { dueAt: Date; error?: string },
): Promise<void> {
  if (keys.length === 0) return;
  const rows = [...new Set(keys)].map((key) => ({ source: source.name, kind, key, ...outcome }));
  await q.execute(
    q.raw.sql`
      insert into "FeedSync" as stored
      select * from json_populate_recordset(null::"FeedSync", ${JSON.stringify(rows)}::json)
      on conflict (source, kind, key) do update set
        "syncedAt" = coalesce(excluded."syncedAt", stored."syncedAt"),
        "dueAt" = excluded."dueAt", error = excluded.error`
      .affectedCount()
      .build(),
  );
}

/** Makes all data of these kinds due now, however fresh it is. */
export async function askAgain({ db, clock, feed }: StoreContext, kinds: Kind[]): Promise<void> {
  await db.orm.public.FeedSync.where({ source: feed.source.name })
    .where((sync) => sync.kind.in(kinds))
    .updateAndCount({ dueAt: clock.now() });
}

/** Forgets the matches that no job looks at any more. */
export async function pruneSyncs({ db, clock }: StoreContext): Promise<void> {
  const before = new Date(clock.now().getTime() - 30 * DAY).toISOString();
  await db.execute(
    db.raw.sql`
      delete from "FeedSync"
      where kind in ('state', 'results', 'details', 'odds', 'absences')
        and greatest("syncedAt", "dueAt") < ${before}::timestamptz`
      .affectedCount()
      .build(),
  );
}

/** Names a league's season, so that a new season falls due at once. */
export function seasonKey(key: string, season: number): string {
  return `${key} ${season}`;
}

/** When data of a kind last arrived, and why each piece that is being retried has failed. */
export async function healthOf(
  { db, clock, feed }: StoreContext,
  kind: Kind,
): Promise<{ syncedAt: Date | null; errors: string[] }> {
  const syncs = db.orm.public.FeedSync.where({ source: feed.source.name, kind });
  const latest = await syncs
    .where((sync) => sync.syncedAt.isNotNull())
    .orderBy((sync) => sync.syncedAt.desc())
    .first();
  const failed = await syncs
    .where((sync) => sync.dueAt.gt(new Date(clock.now().getTime() - HOUR)))
    .all();
  return { syncedAt: latest?.syncedAt ?? null, errors: failed.flatMap(({ error }) => error ?? []) };
}
