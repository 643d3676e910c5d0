import { openInfo } from '@fmp/contract/info';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { countOpening } from './quota.ts';
import { readInfo } from './read-info.ts';

export function infoRoutes(services: Pick<Services, 'db' | 'clock'>): Route[] {
  return [
    route(openInfo, async (request) => {
      const info = await readInfo(services.db, request.params.id, services.clock.now());
      await countOpening(services, request);
      return info;
    }),
  ];
}
