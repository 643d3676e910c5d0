import { type MatchList, SOON_MINUTES } from '@fmp/contract/matches';
import { or } from '@prisma/orm-postgres/orm-client';
import { createCache } from '../../db/cache.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import type { Services } from '../../services.ts';
import type { DayBounds } from '../../time/local-day.ts';
import { createStaleSince } from './freshness.ts';
import { viewMatches, withLeagues } from './match-view.ts';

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

/** Everybody whose day has the same bounds shares one reply until a match changes. */
export function createDayReader(
  services: Pick<Services, 'db' | 'changes' | 'clock'>,
): (day: DayBounds) => Promise<PreparedReply<MatchList>> {
  const { db, changes, clock } = services;
  const readStaleSince = createStaleSince(services);
  const replies = createCache<PreparedReply<MatchList>>(changes, { max: 64, clearedBy: ['match'] });

  return async (day) => {
    const { inPlayFrom, start, end } = windowOf(day, clock.now().getTime());
    const staleSince = await readStaleSince();
    return replies(`${inPlayFrom} ${start} ${end} ${staleSince}`, async () => {
      const matches = await viewMatches(
        db.orm.public.Match.where((match) => match.kickoffAt.gte(new Date(inPlayFrom)))
          .where((match) => match.kickoffAt.lt(new Date(end)))
          .where((match) =>
            or(match.kickoffAt.gte(new Date(start)), match.status.in(['live', 'ht'])),
          ),
      );
      return new PreparedReply({ ...(await withLeagues(db, matches)), staleSince });
    });
  };
}
