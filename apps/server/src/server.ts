import express from 'express';
import { createAuthenticator } from './features/auth/authenticate.ts';
import { legalPages } from './features/pages/router.ts';
import { ApiError } from './http/api-error.ts';
import { errorHandler } from './http/error-handler.ts';
import { type Address, type Listening, listen } from './http/listen.ts';
import { mount } from './http/mount.ts';
import { openApiDocument } from './http/openapi.ts';
import { allRoutes } from './routes.ts';
import type { Services } from './services.ts';

export function startServer(services: Services, address: Address): Promise<Listening> {
  const routes = allRoutes(services);
  const authenticate = createAuthenticator(services);
  const openApi = openApiDocument(routes.map((route) => route.endpoint));

  const app = express().disable('x-powered-by').disable('etag');
  for (const route of routes) mount(app, route, authenticate);
  app.get('/openapi.json', (_request, response) => void response.json(openApi));
  app.use(legalPages(services));
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(errorHandler(services.log));
  return listen(app, address);
}
