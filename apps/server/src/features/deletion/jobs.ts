import { PURGE_AFTER_DAYS } from '@fmp/contract/deletion';
import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

export function deletionJobs({ db, clock }: Pick<Services, 'db' | 'clock'>): Job[] {
  async function run(): Promise<void> {
    const latest = new Date(clock.now().getTime() - PURGE_AFTER_DAYS * 86_400_000);
    await db.orm.public.User.where((user) => user.deletionRequestedAt.lte(latest)).deleteAndCount();
  }
  return [{ name: 'purge-accounts', everySeconds: 3600, run }];
}
