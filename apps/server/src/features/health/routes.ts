import { getHealth } from '@fmp/contract/health';
import { type Route, route } from '../../http/route.ts';

export function healthRoutes(): Route[] {
  return [route(getHealth, () => ({ status: 'ok' as const }))];
}
