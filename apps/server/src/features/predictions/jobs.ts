import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';
import { updatePredictions } from './update-predictions.ts';
import { updateTrackRecord } from './update-track-record.ts';

export function predictionJobs(services: Pick<Services, 'db' | 'clock'>): Job[] {
  return [
    { name: 'predictions', everySeconds: 30, run: () => updatePredictions(services) },
    { name: 'track-record', everySeconds: 600, run: () => updateTrackRecord(services.db) },
  ];
}
