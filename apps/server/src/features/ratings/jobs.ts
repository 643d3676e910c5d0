import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

export function ratingJobs(_services: Services): Job[] {
  return [];
}
