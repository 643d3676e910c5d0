import type { Pressure, Statistics } from '@fmp/contract/match-facts';
import type { Queries } from '../../db/database.ts';
import type { FeedMatch } from '../../ports/feed.ts';
import type { StoreContext } from './context.ts';
import { isFrozen, pressureBetween } from './pressure.ts';
import { MINUTE } from './timing.ts';

/** Long enough to bridge half-time. */
const KEPT_FOR = 30 * MINUTE;

/** Keeps the statistics of matches in play, and gives the pressure since each one's last. */
export async function observePressure(
  q: Queries,
  takenAt: Date,
  matches: { id: string; reading: FeedMatch }[],
): Promise<Map<string, Pressure>> {
  const inPlay = matches.flatMap(({ id, reading: { status, minute, added, statistics } }) =>
    status !== 'ft' && minute && statistics
      ? [{ matchId: id, minute, added, statistics, takenAt }]
      : [],
  );
  if (inPlay.length === 0) return new Map();

  const rows = await q.query(
    q.raw.sql`
      select distinct on ("matchId") "matchId", stored.minute, stored.statistics
      from "LiveReading" stored
      join json_populate_recordset(null::"LiveReading", ${JSON.stringify(inPlay)}::json) latest using ("matchId")
      where stored.minute < latest.minute
      order by "matchId", stored.minute desc`
      .returnsRow({ matchId: 'pg/text@1', minute: 'pg/int4@1', statistics: 'pg/jsonb@1' })
      .build(),
  );
  const earlier = new Map(
    rows.map((row) => [row.matchId, { ...row, statistics: row.statistics as Statistics }]),
  );
  const moving = inPlay.filter((latest) => {
    const previous = earlier.get(latest.matchId);
    return !previous || !isFrozen(previous, latest);
  });

  await q.execute(
    q.raw.sql`
      insert into "LiveReading"
      select * from json_populate_recordset(null::"LiveReading", ${JSON.stringify(moving)}::json)
      on conflict ("matchId", minute) do update set
        statistics = excluded.statistics, "takenAt" = excluded."takenAt"`
      .affectedCount()
      .build(),
  );
  return new Map(
    moving.map((latest) => [latest.matchId, pressureBetween(earlier.get(latest.matchId), latest)]),
  );
}

export async function pruneLiveReadings({ db, clock }: StoreContext): Promise<void> {
  const before = new Date(clock.now().getTime() - KEPT_FOR);
  await db.orm.public.LiveReading.where((reading) => reading.takenAt.lt(before)).deleteAndCount();
}
