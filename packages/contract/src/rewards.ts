import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Count, Instant, Uuid } from './primitives.ts';

/** What a video pays outside a Happy Hour. */
export const CREDITS_PER_VIDEO = 1;

const RewardOffer = v.object({
  /** False on a plan without ads, and on a server that has no ad units. */
  hasVideos: v.boolean(),
  happyHour: v.nullable(v.object({ endsAt: Instant, creditsPerVideo: Count })),
});
export type RewardOffer = v.InferOutput<typeof RewardOffer>;

const Ticket = v.object({
  id: Uuid,
  /** Null until AdMob has confirmed the video. */
  credits: v.nullable(Count),
});
export type Ticket = v.InferOutput<typeof Ticket>;

export const getRewardOffer = endpoint({
  method: 'get',
  path: '/rewards/offer',
  summary: 'Whether the caller can earn credits from videos, and the Happy Hour under way',
  access: 'user',
  response: RewardOffer,
});

export const takeRewardTicket = endpoint({
  method: 'post',
  path: '/rewards/tickets',
  summary: "A one-use ticket for one video, to be sent as the ad's custom data",
  access: 'user',
  response: Ticket,
  errors: ['videos_not_offered', 'video_limit'],
});

export const getRewardTicket = endpoint({
  method: 'get',
  path: '/rewards/tickets/:id',
  summary: 'What a ticket has paid so far',
  access: 'user',
  params: v.object({ id: Uuid }),
  response: Ticket,
  errors: ['not_found'],
});

export const verifyReward = endpoint({
  method: 'get',
  path: '/rewards/verify',
  summary: "AdMob's signed callback, with transaction_id and user_id. Only this grants credits",
  access: 'public',
  // AdMob tries again after any status but 200.
  response: v.object({ granted: Count }),
  errors: ['invalid_signature', 'videos_not_offered'],
});
