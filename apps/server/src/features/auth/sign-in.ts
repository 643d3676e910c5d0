import { randomUUID } from 'node:crypto';
import type { Locale } from '@fmp/contract/account';
import { WELCOME_CREDITS } from '@fmp/contract/plans';
import type { Queries, Row } from '../../db/database.ts';
import { ApiError, found } from '../../http/api-error.ts';
import { changeUser, type UserServices } from '../account/locked-user.ts';
import { knownZone, savePreferences } from '../account/preferences.ts';
import { startSession } from './sessions.ts';

interface Arrival {
  googleSub: string;
  locale: Locale;
  timeZone: string;
}

/** The id of a Google account's user, who gets the welcome credit if this is their first time. */
export async function findOrCreateUser(q: Queries, arrival: Arrival, now: Date): Promise<string> {
  const { googleSub, locale, timeZone } = arrival;
  const { User } = q.orm.public;
  await User.createAndCount(
    [
      {
        id: randomUUID(),
        googleSub,
        locale,
        timeZone: knownZone(timeZone),
        credits: WELCOME_CREDITS,
        adultConfirmedAt: now,
        createdAt: now,
      },
    ],
    { onConflict: 'skip' },
  );
  return found(await User.select('id').where({ googleSub }).first()).id;
}

export async function signIn(
  services: UserServices,
  arrival: Arrival & { cancelDeletion: boolean },
): Promise<Row<'Session'>> {
  const userId = await findOrCreateUser(services.db, arrival, services.clock.now());
  return changeUser(services, userId, async (locked) => {
    const { tx, user, now } = locked;
    if (user.deletionRequestedAt) {
      if (!arrival.cancelDeletion) throw new ApiError('deletion_pending');
      await tx.orm.public.User.where({ id: userId }).updateAndCount({ deletionRequestedAt: null });
    }
    await savePreferences(locked, arrival);
    return startSession(tx, userId, now);
  });
}
