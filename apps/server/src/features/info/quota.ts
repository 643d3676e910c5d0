import { PLANS } from '@fmp/contract/plans';
import { ApiError } from '../../http/api-error.ts';
import type { Caller, Deadline } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { withUserLock } from '../account/locked-user.ts';
import { readToday, saveToday } from '../allowance/usage.ts';

interface Opening {
  caller: Caller;
  params: { id: string };
  deadline: Deadline;
}

/**
 * Counts a match among those whose Info or Insights the caller has opened today, or refuses it.
 * Call it once the reply is loaded, so that a load which fails costs nothing.
 */
export async function countOpening(
  services: Pick<Services, 'db' | 'clock'>,
  { caller, params, deadline }: Opening,
): Promise<void> {
  const limit = PLANS[caller.plan].dailyInfoMatches;
  if (limit === null) return;
  await withUserLock(services, caller.userId, async ({ tx, user, now }) => {
    const today = await readToday(tx, user, now);
    if (today.infoMatchIds.includes(params.id)) return;
    if (today.infoMatchIds.length >= limit) throw new ApiError('info_limit');
    await saveToday(tx, { ...today, infoMatchIds: [...today.infoMatchIds, params.id] });
    deadline.throwIfAborted();
  });
}
