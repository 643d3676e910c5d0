import { requestDeletion, requestDeletionOnWeb } from '@fmp/contract/deletion';
import { ApiError, found } from '../../http/api-error.ts';
import { type Deadline, type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { changeUser } from '../account/locked-user.ts';

export function deletionRoutes(
  services: Pick<Services, 'db' | 'changes' | 'clock' | 'identity'>,
): Route[] {
  const { db, clock, identity } = services;

  function markForDeletion(userId: string, deadline: Deadline): Promise<void> {
    return changeUser(services, userId, async ({ tx, user, now }) => {
      const { User, Session } = tx.orm.public;
      // Asking again does not put the purge off.
      const deletionRequestedAt = user.deletionRequestedAt ?? now;
      await User.where({ id: userId }).updateAndCount({ deletionRequestedAt });
      await Session.where({ userId }).deleteAndCount();
      deadline.throwIfAborted();
    });
  }

  return [
    route(requestDeletion, ({ caller, deadline }) => markForDeletion(caller.userId, deadline)),
    route(requestDeletionOnWeb, async ({ body, deadline }) => {
      const googleSub = await identity.subjectOf(body.idToken, clock.now());
      if (!googleSub) throw new ApiError('sign_in_rejected');
      const { id } = found(await db.orm.public.User.select('id').where({ googleSub }).first());
      await markForDeletion(id, deadline);
    }),
  ];
}
