import type { Job } from '../../job.ts';
import type { Services } from '../../services.ts';

/** How late a confirmation can come and still pay. */
const TICKET_LIFETIME_MS = 7 * 24 * 3_600_000;

export function rewardJobs({ db, clock }: Pick<Services, 'db' | 'clock'>): Job[] {
  async function run(): Promise<void> {
    const oldest = new Date(clock.now().getTime() - TICKET_LIFETIME_MS);
    await db.orm.public.RewardTicket.where((ticket) => ticket.issuedAt.lt(oldest)).deleteAndCount();
  }
  return [{ name: 'old-tickets', everySeconds: 3600, run }];
}
