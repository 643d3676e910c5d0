import { type MatchList, SOON_MINUTES } from '@fmp/contract/matches';
import { createCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import type { Services } from '../../services.ts';
import type { DayBounds } from '../../time/local-day.ts';
import { createStaleSince } from './freshness.ts';
import { type ListingReader, toMatchList } from './listings.ts';

const MINUTE_MS = 60_000;
const LONGEST_MATCH_MS = 6 * 60 * MINUTE_MS;

/** Kick-offs from `start` until `end`, and from `inPlayFrom` for matches still being played. */
interface Window {
  inPlayFrom: number;
  start: number;
  end: number;
}

function windowOf(day: DayBounds, now: number): Window {
  const [start, end] = [day.start.getTime(), day.end.getTime()];
  if (now < start || now >= end) return { inPlayFrom: start, start, end };
  const soonUntil = (Math.floor(now / MINUTE_MS) + SOON_MINUTES + 1) * MINUTE_MS;
  return { inPlayFrom: start - LONGEST_MATCH_MS, start, end: Math.max(end, soonUntil) };
}

/** The ids of the matches in a window, ordered by kick-off and then by id. */
export async function readMatchIds(
  q: Queries,
  { inPlayFrom, start, end }: Window,
): Promise<string[]> {
  const toTimestamp = (time: number): string => new Date(time).toISOString();
  // Aggregated, because decoding a row per match takes longer than the query.
  const [row] = await q.query(
    q.raw.sql`
      select coalesce(jsonb_agg(id order by "kickoffAt", id), '[]') as ids
      from "Match"
      where "kickoffAt" >= ${toTimestamp(inPlayFrom)}::timestamptz
        and "kickoffAt" < ${toTimestamp(end)}::timestamptz
        and ("kickoffAt" >= ${toTimestamp(start)}::timestamptz or status in ('live', 'ht'))`
      .returnsRow({ ids: 'pg/jsonb@1' })
      .build(),
  );
  return row?.ids as string[];
}

/** Everybody whose day has the same bounds shares one reply until a match changes. */
export function createDayReader(
  services: Pick<Services, 'db' | 'changes' | 'clock'>,
  readListings: ListingReader,
): (day: DayBounds) => Promise<PreparedReply<MatchList>> {
  const { db, changes, clock } = services;
  const readStaleSince = createStaleSince(services);
  const replies = createCache<PreparedReply<MatchList>>(changes, { max: 64, clearedBy: ['match'] });

  return async (day) => {
    const { inPlayFrom, start, end } = windowOf(day, clock.now().getTime());
    const staleSince = await readStaleSince();
    return replies(`${inPlayFrom} ${start} ${end} ${staleSince}`, async () => {
      const listings = await readListings(await readMatchIds(db, { inPlayFrom, start, end }));
      return new PreparedReply(toMatchList(listings, staleSince));
    });
  };
}
