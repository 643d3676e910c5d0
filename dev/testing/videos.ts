import { takeRewardTicket, verifyReward } from '@fmp/contract/rewards';
import type { TestBackend, TestUser } from './test-backend.ts';

/** Watches a video, and gives the signed callback that AdMob has yet to send about it. */
export async function watchVideo(
  { ads }: TestBackend,
  user: TestUser,
  fields?: Record<string, string>,
): Promise<string> {
  const ticket = await user.call(takeRewardTicket);
  return ads.callback({ userId: user.id, ticketId: ticket.id }, fields);
}

export function sendCallback({ url }: TestBackend, query: string): Promise<Response> {
  return fetch(`${url}${verifyReward.path}?${query}`);
}
