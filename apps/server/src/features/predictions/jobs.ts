import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

export function predictionJobs(_services: Services): Job[] {
  return [];
}
