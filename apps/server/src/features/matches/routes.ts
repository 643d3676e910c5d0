import { listMatches } from '@fmp/contract/matches';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { dayBounds } from '../../time/local-day.ts';
import { knownZone } from '../account/preferences.ts';
import { createDayReader } from './day.ts';
import type { ListingReader } from './listings.ts';

export function matchRoutes(
  services: Pick<Services, 'db' | 'changes' | 'clock'>,
  readListings: ListingReader,
): Route[] {
  const readDay = createDayReader(services, readListings);
  return [
    route(listMatches, ({ query, caller }) =>
      readDay(
        dayBounds(query.date, knownZone(query.timeZone ?? caller.timeZone, 'query.timeZone')),
      ),
    ),
  ];
}
