import express, { type Express } from 'express';
import { Registry } from 'prom-client';
import { createAuthenticator } from './features/auth/authenticate.ts';
import { createMetricsApp } from './features/health/metrics.ts';
import { legalPages } from './features/pages/router.ts';
import { ApiError } from './http/api-error.ts';
import { handleError } from './http/error-handler.ts';
import { type Address, type Listening, listen } from './http/listen.ts';
import { mount } from './http/mount.ts';
import { observeRequests } from './http/observe-requests.ts';
import { openApiDocument } from './http/openapi.ts';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rate-limit.ts';
import { setSecurityHeaders } from './http/security-headers.ts';
import { allRoutes } from './routes.ts';
import type { Services } from './services.ts';

const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

export interface ServerOptions extends Address {
  /** Without it, no metrics are served. */
  metricsAddress?: Address;
  /** The addresses and subnets whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  rateLimits?: RateLimits;
}

export interface Server extends Listening {
  metricsPort?: number;
}

interface ApiOptions extends Pick<ServerOptions, 'trustedProxies' | 'rateLimits'> {
  registry: Registry;
  shutdownSignal: AbortSignal;
}

function createApiApp(services: Services, options: ApiOptions): Express {
  const { trustedProxies = PRIVATE_NETWORKS, rateLimits = DEFAULT_RATE_LIMITS } = options;
  const routes = allRoutes(services, options.shutdownSignal);
  const authenticate = createAuthenticator(services, rateLimits);
  const openApi = openApiDocument(routes.map((route) => route.endpoint));

  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', trustedProxies);
  app.use(observeRequests(services.log, options.registry), setSecurityHeaders);
  for (const route of routes) mount(app, route, authenticate);
  app.get('/openapi.json', (_request, response) => void response.json(openApi));
  app.use(legalPages(services));
  app.use(() => {
    throw new ApiError('not_found');
  });
  return app.use(handleError);
}

export async function startServer(services: Services, options: ServerOptions): Promise<Server> {
  const { metricsAddress } = options;
  const shutdown = new AbortController();
  const registry = new Registry();
  const app = createApiApp(services, { ...options, registry, shutdownSignal: shutdown.signal });

  const apiServer = await listen(app, options);
  const metricsServer =
    metricsAddress && (await listen(createMetricsApp(services, registry), metricsAddress));
  return {
    port: apiServer.port,
    metricsPort: metricsServer?.port,
    async stop(drainMs) {
      shutdown.abort();
      await apiServer.stop(drainMs);
      await metricsServer?.stop();
    },
  };
}
