import { getMatch } from '@fmp/contract/match-detail';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { createDetailReader } from './read-detail.ts';

export function matchDetailRoutes(services: Pick<Services, 'db' | 'changes' | 'clock'>): Route[] {
  const readDetail = createDetailReader(services);
  return [route(getMatch, ({ params, caller }) => readDetail(params.id, caller.userId))];
}
