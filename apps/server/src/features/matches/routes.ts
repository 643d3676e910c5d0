import { listMatches } from '@fmp/contract/matches';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { dayBounds } from '../../time/local-day.ts';
import { knownZone } from '../account/preferences.ts';
import { createDayReader } from './day.ts';

export function matchRoutes(services: Pick<Services, 'db' | 'changes' | 'clock'>): Route[] {
  const readDay = createDayReader(services);
  return [
    route(listMatches, ({ query, caller }) =>
      readDay(
        dayBounds(query.date, knownZone(query.timeZone ?? caller.timeZone, 'query.timeZone')),
      ),
    ),
  ];
}
