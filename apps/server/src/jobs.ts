import { createUsageJobs } from './features/allowance/jobs.ts';
import { createSessionJobs } from './features/auth/jobs.ts';
import { deletionJobs } from './features/deletion/jobs.ts';
import { entitlementJobs } from './features/entitlements/jobs.ts';
import { feedJobs } from './features/feed/jobs.ts';
import { predictionJobs } from './features/predictions/jobs.ts';
import { ratingJobs } from './features/ratings/jobs.ts';
import { rewardJobs } from './features/rewards/jobs.ts';
import { trackingJobs } from './features/tracking/jobs.ts';
import type { Job } from './job.ts';
import type { Feed } from './ports/feed.ts';
import type { Services } from './services.ts';

/** In the order in which data flows, so that one pass brings everything up to date. */
export function allJobs(services: Services, feed?: Feed): Job[] {
  return [
    ...(feed ? feedJobs(services, feed) : []),
    ...ratingJobs(services),
    ...predictionJobs(services),
    ...trackingJobs(services),
    ...entitlementJobs(services),
    ...rewardJobs(services),
    ...deletionJobs(services),
    ...createSessionJobs(services),
    ...createUsageJobs(services),
  ];
}
