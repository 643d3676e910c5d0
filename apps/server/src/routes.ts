import { accountRoutes } from './features/account/routes.ts';
import { analysisRoutes } from './features/analyses/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { deletionRoutes } from './features/deletion/routes.ts';
import { entitlementRoutes } from './features/entitlements/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { infoRoutes } from './features/info/routes.ts';
import { insightRoutes } from './features/insights/routes.ts';
import { leagueRoutes } from './features/leagues/routes.ts';
import { matchDetailRoutes } from './features/match-detail/routes.ts';
import { createListingReader } from './features/matches/listings.ts';
import { matchRoutes } from './features/matches/routes.ts';
import { predictionRoutes } from './features/predictions/routes.ts';
import { rewardRoutes } from './features/rewards/routes.ts';
import { trackingRoutes } from './features/tracking/routes.ts';
import type { Route } from './http/route.ts';
import type { Services } from './services.ts';

/** express tries routes in order, so the polled ones come first. */
export function allRoutes(services: Services, shutdownSignal?: AbortSignal): Route[] {
  const readListings = createListingReader(services);
  return [
    ...matchRoutes(services, readListings),
    ...trackingRoutes(services, readListings),
    ...analysisRoutes(services),
    ...matchDetailRoutes(services),
    ...authRoutes(services),
    ...accountRoutes(services),
    ...deletionRoutes(services),
    ...entitlementRoutes(services),
    ...infoRoutes(services),
    ...insightRoutes(services),
    ...leagueRoutes(services),
    ...predictionRoutes(services, readListings),
    ...rewardRoutes(services),
    ...healthRoutes(services, shutdownSignal),
  ];
}
