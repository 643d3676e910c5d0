import { MARKETS } from '@fmp/contract/markets';
import { daysIn, type History } from '@fmp/contract/record';
import type { Queries } from '../../db/database.ts';
import { addDays, dayBounds } from '../../time/local-day.ts';
import type { RecordedLine } from './scorecard.ts';

/** Real matches when the range has any that were settled, and otherwise the samples. */
export async function readHistory(
  q: Queries,
  { market, line }: RecordedLine,
  { from, to }: { from: string; to: string },
  zone: string,
): Promise<History> {
  const startOf = (day: number) => dayBounds(addDays(from, day), zone).start.toISOString();
  const length = daysIn({ from, to });
  const midnights = `{${Array.from({ length }, (_, day) => startOf(day)).join()}}`;
  // The lateral join keeps the work to one look-up for each match of the range.
  const [row] = await q.query(
    q.raw.sql`
      with decided as (
        select width_bucket(p."kickoffAt", (select ${midnights}::timestamptz[])) - 1 as day,
          p.sample, prediction.*
        from "Publication" p, lateral (
          select settled, chances, winners from "PublishedPrediction"
          where ("matchId", date, market) = (p."matchId", p.date, ${market})
            and (${line === undefined} or line = ${line ?? 0}::float8)
          limit 1
        ) prediction
        where p."kickoffAt" >= ${startOf(0)}::timestamptz
          and p."kickoffAt" < ${startOf(length)}::timestamptz
          and settled in ('hit', 'miss')
      ), shown as (
        select * from decided where sample = (select bool_and(sample) from decided)
      ), estimates as (
        select place, outcome, chances[place] as chance, outcome = any(winners) as happened
        from shown, unnest(${`{${MARKETS[market].outcomes.join()}}`}::text[])
          with ordinality as outcomes (outcome, place)
      )
      select jsonb_build_object(
        'sample', exists (select from shown where sample),
        'days', array(
          select jsonb_build_object('date', ${from}::date + day,
            'count', count(settled), 'hits', count(*) filter (where settled = 'hit'))
          from generate_series(0, ${length - 1}::int) day left join shown using (day)
          group by day order by day),
        'baseline', (
          select jsonb_build_object('outcome', outcome, 'hits', count(*))
          from estimates where happened group by place, outcome order by count(*) desc, place limit 1),
        'bands', array(
          select jsonb_build_object('count', count(*),
            'said', round(avg(chance)::numeric, 5), 'happened', round(avg(happened::int), 5))
          from estimates where chance > 0 group by least(floor(chance * 10), 9) order by avg(chance))
      ) as history`
      .returnsRow({ history: 'pg/jsonb@1' })
      .build(),
  );
  return row?.history as History;
}
