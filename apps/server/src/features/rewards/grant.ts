import { PLANS } from '@fmp/contract/plans';
import { CREDITS_PER_VIDEO } from '@fmp/contract/rewards';
import type { WatchedVideo } from '../../ports/ad-network.ts';
import type { Services } from '../../services.ts';
import { withUserLock } from '../account/locked-user.ts';
import { readToday, saveToday } from '../allowance/usage.ts';
import { happyHourAt, readHappyHours } from './happy-hours.ts';

/** Pays for a confirmed video once, however often it is confirmed. Gives the credits added. */
export async function grantReward(
  services: Pick<Services, 'db' | 'clock'>,
  { ticketId: id, userId, transactionId }: WatchedVideo,
  receivedAt: Date,
): Promise<number> {
  const { db } = services;
  if (!(await db.orm.public.RewardTicket.where({ id, userId }).first())) return 0;
  const happyHour = happyHourAt(await readHappyHours(db, receivedAt), receivedAt);
  const credits = happyHour?.creditsPerVideo ?? CREDITS_PER_VIDEO;

  return withUserLock(services, userId, async ({ tx, user, now }) => {
    const today = await readToday(tx, user, now);
    // The ticket was taken on Free, so it pays even if the user has bought a plan since.
    if (today.videosWatched >= PLANS.free.dailyVideos) return 0;

    const isNew = await tx.orm.public.RewardGrant.createAndCount(
      [{ id, userId, adTransactionId: transactionId, credits, grantedAt: receivedAt }],
      { onConflict: 'skip' },
    );
    if (!isNew) return 0;
    await tx.orm.public.User.where({ id: userId }).updateAndCount({
      credits: user.credits + credits,
    });
    await saveToday(tx, { ...today, videosWatched: today.videosWatched + 1 });
    return credits;
  });
}
