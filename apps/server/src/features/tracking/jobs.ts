import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

export function trackingJobs(_services: Services): Job[] {
  return [];
}
