import { DateTime } from 'luxon';
import { ExplainedError } from '../explained-error.ts';
import { trialOffer } from '../features/entitlements/trial-offer.ts';
import {
  addHappyHour,
  type HappyHour,
  readHappyHours,
  removeHappyHour,
} from '../features/rewards/happy-hours.ts';
import { withDatabase } from './with-database.ts';

function describe({ id, startsAt, endsAt, creditsPerVideo }: HappyHour): string {
  const utc = (time: Date): string =>
    DateTime.fromJSDate(time).toUTC().toFormat('yyyy-MM-dd HH:mm');
  return `${id}: ${utc(startsAt)} to ${utc(endsAt)} UTC, ${creditsPerVideo} credits a video`;
}

/** A time without an offset is refused, since the server's zone is seldom the operator's. */
function startOf(text: string): DateTime {
  if (text === 'now') return DateTime.now();
  const start = DateTime.fromISO(text, { setZone: true });
  if (start.isValid && start.zone.type !== 'system') return start;
  throw new ExplainedError(
    `"${text}" is not a time with an offset. Give "now", or one like 2027-03-14T19:00+03:00.`,
  );
}

export async function runListHappyHours(): Promise<void> {
  const windows = await withDatabase(({ db }) => readHappyHours(db, new Date()));
  console.log(windows.map(describe).join('\n') || 'No Happy Hour is under way or planned.');
}

export async function runAddHappyHour(
  start: string,
  { minutes, credits }: { minutes: number; credits: number },
): Promise<void> {
  const from = startOf(start);
  const endsAt = from.plus({ minutes }).toJSDate();
  if (endsAt <= new Date()) throw new ExplainedError('That window is already over.');
  const window = await withDatabase(({ db }) =>
    addHappyHour(db, { startsAt: from.toJSDate(), endsAt, creditsPerVideo: credits }),
  );
  console.log(`Added ${describe(window)}`);
}

export async function runRemoveHappyHour(id: number): Promise<void> {
  const wasThere = await withDatabase(({ db }) => removeHappyHour(db, id));
  if (!wasThere) throw new ExplainedError(`There is no window ${id}. See "happy-hour list".`);
  console.log(`Removed window ${id}.`);
}

export async function runTrial(wanted?: 'on' | 'off'): Promise<void> {
  const isOn = await withDatabase(async ({ db }) => {
    if (wanted) await trialOffer.write(db, wanted === 'on');
    return trialOffer.read(db);
  });
  console.log(`The trial offer is ${isOn ? 'on' : 'off'}.`);
}
