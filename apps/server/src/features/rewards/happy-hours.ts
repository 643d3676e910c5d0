import type { Queries, Row } from '../../db/database.ts';

/** A window includes its start and not its end. Of several, the best paying counts. */
export function happyHourAt(q: Queries, moment: Date): Promise<Row<'HappyHour'> | null> {
  return q.orm.public.HappyHour.where((window) => window.startsAt.lte(moment))
    .where((window) => window.endsAt.gt(moment))
    .orderBy([(window) => window.creditsPerVideo.desc(), (window) => window.endsAt.desc()])
    .first();
}
