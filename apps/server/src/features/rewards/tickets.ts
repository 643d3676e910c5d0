import { randomUUID } from 'node:crypto';
import { PLANS } from '@fmp/contract/plans';
import type { Ticket } from '@fmp/contract/rewards';
import type { Queries } from '../../db/database.ts';
import { ApiError, found } from '../../http/api-error.ts';
import type { Caller } from '../../http/route.ts';
import { readToday } from '../allowance/usage.ts';

/** A ticket uses none of the day's videos: only a confirmed one does. */
export async function issueTicket(q: Queries, caller: Caller, now: Date): Promise<Ticket> {
  const { userId, timeZone, plan } = caller;
  const { videosWatched } = await readToday(q, { id: userId, timeZone }, now);
  if (videosWatched >= PLANS[plan].dailyVideos) throw new ApiError('video_limit');
  const { id } = await q.orm.public.RewardTicket.create({
    id: randomUUID(),
    userId,
    issuedAt: now,
  });
  return { id, credits: null };
}

export async function readTicket(q: Queries, userId: string, id: string): Promise<Ticket> {
  const { RewardGrant, RewardTicket } = q.orm.public;
  const grant = await RewardGrant.select('id', 'credits').where({ id, userId }).first();
  if (grant) return grant;
  return { ...found(await RewardTicket.select('id').where({ id, userId }).first()), credits: null };
}
