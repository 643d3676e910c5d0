import type { Route } from '../../http/route.ts';
import type { Services } from '../../services.ts';

export function deletionRoutes(_services: Services): Route[] {
  return [];
}
