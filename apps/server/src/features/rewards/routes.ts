import { PLANS } from '@fmp/contract/plans';
import {
  getRewardOffer,
  getRewardTicket,
  takeRewardTicket,
  verifyReward,
} from '@fmp/contract/rewards';
import { createCache } from '../../db/cache.ts';
import { ApiError } from '../../http/api-error.ts';
import { type Caller, type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { grantReward } from './grant.ts';
import { HAPPY_HOURS_KEY, type HappyHour, happyHourAt, readHappyHours } from './happy-hours.ts';
import { issueTicket, readTicket } from './tickets.ts';

export function rewardRoutes(
  services: Pick<Services, 'db' | 'changes' | 'clock' | 'ads'>,
): Route[] {
  const { db, changes, clock, ads } = services;
  const happyHours = createCache<HappyHour[]>(changes, { max: 1, keyedBy: 'setting' });
  const hasVideos = ({ plan }: Caller): boolean => ads !== undefined && PLANS[plan].dailyVideos > 0;

  return [
    route(getRewardOffer, async ({ caller }) => {
      if (!hasVideos(caller)) return { hasVideos: false, happyHour: null };
      const now = clock.now();
      const windows = await happyHours(HAPPY_HOURS_KEY, () => readHappyHours(db, now));
      const window = happyHourAt(windows, now);
      if (!window) return { hasVideos: true, happyHour: null };
      const { endsAt, creditsPerVideo } = window;
      return { hasVideos: true, happyHour: { endsAt: endsAt.toISOString(), creditsPerVideo } };
    }),
    route(takeRewardTicket, ({ caller }) => {
      if (!hasVideos(caller)) throw new ApiError('videos_not_offered');
      return issueTicket(db, caller, clock.now());
    }),
    route(getRewardTicket, ({ caller, params }) => readTicket(db, caller.userId, params.id)),
    // No deadline applies: AdMob gives up within seconds, so a late grant beats a lost one.
    route(verifyReward, async ({ request }) => {
      if (!ads) throw new ApiError('videos_not_offered', { detail: 'AdMob is not set up' });
      const receivedAt = clock.now();
      const video = await ads.confirmedBy(request.url.slice(request.url.indexOf('?') + 1));
      return { granted: video ? await grantReward(services, video, receivedAt) : 0 };
    }),
  ];
}
