import { PLANS } from '@fmp/contract/plans';
import {
  getRewardOffer,
  getRewardTicket,
  takeRewardTicket,
  verifyReward,
} from '@fmp/contract/rewards';
import { ApiError } from '../../http/api-error.ts';
import { type Caller, type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { grantReward } from './grant.ts';
import { happyHourAt } from './happy-hours.ts';
import { issueTicket, readTicket } from './tickets.ts';

export function rewardRoutes(services: Pick<Services, 'db' | 'clock' | 'ads'>): Route[] {
  const { db, clock, ads } = services;
  const hasVideos = ({ plan }: Caller): boolean => ads !== undefined && PLANS[plan].dailyVideos > 0;

  return [
    route(getRewardOffer, async ({ caller }) => {
      if (!hasVideos(caller)) return { hasVideos: false, happyHour: null };
      const window = await happyHourAt(db, clock.now());
      return {
        hasVideos: true,
        happyHour: window && {
          endsAt: window.endsAt.toISOString(),
          creditsPerVideo: window.creditsPerVideo,
        },
      };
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
