import type { Job } from '../../job.ts';
import type { Feed } from '../../ports/feed.ts';
import type { Services } from '../../services.ts';

export function feedJobs(_services: Services, _feed: Feed): Job[] {
  return [];
}
