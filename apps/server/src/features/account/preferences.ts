import type { Locale } from '@fmp/contract/account';
import { ApiError } from '../../http/api-error.ts';
import { canonicalZone } from '../../time/local-day.ts';
import { readToday, saveToday } from '../allowance/usage.ts';
import type { LockedUser } from './locked-user.ts';

/** A request's time zone in its usual spelling, or a refusal that names the field. */
export function knownZone(name: string, field: string = 'body.timeZone'): string {
  const zone = canonicalZone(name);
  if (!zone) throw new ApiError('invalid_request', { field, detail: 'Unknown time zone' });
  return zone;
}

export async function savePreferences(
  { tx, user, now }: LockedUser,
  wanted: { locale?: Locale; timeZone?: string },
): Promise<void> {
  const timeZone = knownZone(wanted.timeZone ?? user.timeZone);
  // Today is stored first, so that it still ends by the old zone.
  if (timeZone !== user.timeZone) await saveToday(tx, await readToday(tx, user, now));
  await tx.orm.public.User.where({ id: user.id }).updateAndCount({
    locale: wanted.locale ?? user.locale,
    timeZone,
  });
}
