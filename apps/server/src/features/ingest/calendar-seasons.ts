import type { Queries } from '../../db/database.ts';
import type { MatchRecord, Source } from './match-record.ts';

/** The keys of the leagues whose latest result between February and May is of that year's season. */
async function readCalendarYearLeagues(
  q: Queries,
  source: Source,
  leagueKeys: string[],
): Promise<Set<string>> {
  const rows = await q.query(
    q.raw.sql`
      select key from "SourceKey"
      where source = ${source.name} and kind = 'league'
        and ${JSON.stringify(leagueKeys)}::jsonb ? key
        and (
          select season = extract(year from date) from "Match"
          where "leagueId" = "storedId" and status = 'ft' and extract(month from date) between 2 and 5
          order by season desc, date desc limit 1
        )`
      .returnsRow({ key: 'pg/text@1' })
      .build(),
  );
  return new Set(rows.map(({ key }) => key));
}

/** Sets `season` to the match's year in the leagues that are stored with calendar-year seasons. */
export async function applyCalendarSeasons(
  q: Queries,
  source: Source,
  records: MatchRecord[],
): Promise<MatchRecord[]> {
  const leagueKeys = [...new Set(records.map(({ league }) => league.key))];
  const calendarYearLeagues = await readCalendarYearLeagues(q, source, leagueKeys);
  return records.map((record) =>
    calendarYearLeagues.has(record.league.key)
      ? { ...record, season: Number(record.date.slice(0, 4)) }
      : record,
  );
}
