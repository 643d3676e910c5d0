import * as v from 'valibot';
import { FeedError } from '../../ports/feed.ts';

const Envelope = v.object({
  // An empty list on success, and otherwise messages by their cause.
  errors: v.record(v.string(), v.unknown()),
  paging: v.optional(v.object({ total: v.number() }), { total: 1 }),
  response: v.array(v.unknown()),
});

/** The provider's refusal of a request beyond the plan's limit for the day or for the minute. */
export class LimitError extends FeedError {
  readonly period: 'day' | 'minute';

  constructor(period: 'day' | 'minute') {
    super('limit', `API-Football allows no more requests this ${period}.`);
    this.period = period;
  }
}

/** Opens a reply's body. A failure comes with an empty list too, so it is looked for first. */
export function readReply(body: unknown): { rows: unknown[]; pages: number } {
  const envelope = v.safeParse(Envelope, body);
  if (!envelope.success) throw new FeedError('unavailable', 'This is no API-Football reply.');
  const { errors, paging, response } = envelope.output;
  if (Object.keys(errors).length === 0) return { rows: response, pages: paging.total };

  if (errors.requests) throw new LimitError('day');
  if (errors.rateLimit) throw new LimitError('minute');
  throw new FeedError(
    errors.token || errors.access || errors.bug ? 'unavailable' : 'refused',
    `API-Football answered ${JSON.stringify(errors)}`,
  );
}
