import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

/** After a change of time zone, `usageDay` depends on a row for up to two days past its `endsAt`. */
const RETENTION_MS = 7 * 86_400_000;

export function createUsageJobs({ db, clock }: Pick<Services, 'db' | 'clock'>): Job[] {
  async function pruneUsage(): Promise<void> {
    const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
    await db.orm.public.DailyUsage.where((day) => day.endsAt.lt(cutoff)).deleteAndCount();
  }
  return [{ name: 'prune-usage', everySeconds: 3600, run: pruneUsage }];
}
