import { announce } from '../../db/changes.ts';
import type { Queries, Row } from '../../db/database.ts';

export type HappyHour = Row<'HappyHour'>;

/** Announced as a setting, since the windows belong to the whole installation. */
export const HAPPY_HOURS_KEY = 'happyHours';

/** The windows that have not ended, earliest first. */
export async function readHappyHours(q: Queries, now: Date): Promise<HappyHour[]> {
  return q.orm.public.HappyHour.where((window) => window.endsAt.gt(now))
    .orderBy((window) => window.startsAt.asc())
    .all();
}

/** A window includes its start and not its end. Of several, the best paying counts. */
export function happyHourAt(windows: HappyHour[], moment: Date): HappyHour | undefined {
  return windows
    .filter(({ startsAt, endsAt }) => startsAt <= moment && moment < endsAt)
    .sort((a, b) => b.creditsPerVideo - a.creditsPerVideo || +b.endsAt - +a.endsAt)[0];
}

export async function addHappyHour(q: Queries, window: Omit<HappyHour, 'id'>): Promise<HappyHour> {
  const added = await q.orm.public.HappyHour.create(window);
  await announce(q, 'setting', [HAPPY_HOURS_KEY]);
  return added;
}

/** Gives whether there was such a window. */
export async function removeHappyHour(q: Queries, id: number): Promise<boolean> {
  const count = await q.orm.public.HappyHour.where({ id }).deleteAndCount();
  await announce(q, 'setting', [HAPPY_HOURS_KEY]);
  return count > 0;
}
