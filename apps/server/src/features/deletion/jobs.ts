import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

export function deletionJobs(_services: Services): Job[] {
  return [];
}
