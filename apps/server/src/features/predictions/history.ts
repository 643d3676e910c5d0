import { MARKETS } from '@fmp/contract/markets';
import { daysIn, type History } from '@fmp/contract/record';
import type { Queries } from '../../db/database.ts';
import { addDays, dayBounds } from '../../time/local-day.ts';
import type { RecordedLine } from './scorecard.ts';

/** Real matches when the range has any that were settled, and otherwise the samples. */
export async function readHistory(
  q: Queries,
  { market, line }: RecordedLine,
  range: { from: string; to: string },
  zone: string,
): Promise<History> {
  const days = Array.from({ length: daysIn(range) }, (_, index) => {
    const date = addDays(range.from, index);
    return { date, ...dayBounds(date, zone) };
  });
  const [row] = await q.query(
    q.raw.sql`
      with days as (
        select * from json_to_recordset(${JSON.stringify(days)}::json)
          as day (date text, start timestamptz, "end" timestamptz)
      ), decided as (
        select days.date, p.sample, x.settled, x.chances, x.winners
        from days
        join "Publication" p on p."kickoffAt" >= days.start and p."kickoffAt" < days."end"
        cross join lateral (
          select * from "PublishedPrediction"
          where ("matchId", date, market) = (p."matchId", p.date, ${market})
            and (${line === undefined} or line = ${line ?? 0}::float8)
          limit 1
        ) x
        where x.settled in ('hit', 'miss')
      ), shown as (
        select * from decided where sample = (select bool_and(sample) from decided)
      ), estimates as (
        select ${JSON.stringify(MARKETS[market].outcomes)}::jsonb ->> (place::int - 1) as outcome,
          place, chance, winners
        from shown, unnest(chances) with ordinality as given (chance, place)
        where chance > 0
      )
      select jsonb_build_object(
        'sample', exists (select from shown where sample),
        'days', array(
          select jsonb_build_object(
            'date', date, 'count', count(settled), 'hits', count(*) filter (where settled = 'hit'))
          from days left join shown using (date) group by date order by date),
        'baseline', (
          select jsonb_build_object('outcome', outcome, 'hits', count(*))
          from estimates where outcome = any(winners)
          group by outcome, place order by count(*) desc, place limit 1),
        'bands', array(
          select jsonb_build_object('count', count(*), 'said', round(avg(chance)::numeric, 5),
            'happened', round(avg((outcome = any(winners))::int), 5))
          from estimates group by least(floor(chance * 10), 9) order by avg(chance))
      ) as history`
      .returnsRow({ history: 'pg/jsonb@1' })
      .build(),
  );
  return row?.history as History;
}
