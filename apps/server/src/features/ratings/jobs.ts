import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';
import { updateRatings } from './update-ratings.ts';

export function ratingJobs({ db }: Pick<Services, 'db'>): Job[] {
  return [{ name: 'ratings', everySeconds: 10, run: () => updateRatings(db) }];
}
