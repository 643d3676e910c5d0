import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

export function entitlementJobs(_services: Services): Job[] {
  return [];
}
