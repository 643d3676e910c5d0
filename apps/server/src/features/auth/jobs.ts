import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

export function createSessionJobs({ db, clock }: Pick<Services, 'db' | 'clock'>): Job[] {
  async function pruneSessions(): Promise<void> {
    const now = clock.now();
    await db.orm.public.Session.where((session) => session.expiresAt.lt(now)).deleteAndCount();
  }
  return [{ name: 'prune-sessions', everySeconds: 3600, run: pruneSessions }];
}
