import { listTracked, trackMatch, untrackMatch } from '@fmp/contract/tracking';
import { type Route, route } from '../../http/route.ts';
import { changeUser, type UserServices } from '../account/locked-user.ts';
import type { ListingReader } from '../matches/listings.ts';
import { createTrackedPoll } from './poll.ts';
import { track, untrack } from './tracked.ts';

export function trackingRoutes(services: UserServices, readListings: ListingReader): Route[] {
  const poll = createTrackedPoll(services, readListings);
  return [
    route(listTracked, ({ caller }) => poll(caller)),
    route(trackMatch, ({ caller, params }) =>
      changeUser(services, caller.userId, (locked) => track(locked, params.id)),
    ),
    route(untrackMatch, ({ caller, params }) =>
      changeUser(services, caller.userId, (locked) => untrack(locked, params.id)),
    ),
  ];
}
