import { type Endpoint, REQUEST_PARTS } from '@fmp/contract/endpoint';
import compression from 'compression';
import express, { type Express, type Request, type RequestHandler } from 'express';
import * as v from 'valibot';
import { REQUEST_TIMEOUT_MS } from '../db/connection.ts';
import { ApiError } from './api-error.ts';
import { PreparedReply } from './prepared-reply.ts';
import type { Authenticate, Route } from './route.ts';

const MAX_BODY = '64kb';

function parseRequest(endpoint: Endpoint, request: Request): Record<string, unknown> {
  const parts: Record<string, unknown> = {};
  for (const part of REQUEST_PARTS) {
    const schema = endpoint[part];
    if (!schema) continue;
    const result = v.safeParse(schema, request[part], { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      const field = [part, v.getDotPath(issue)].filter(Boolean).join('.');
      throw new ApiError('invalid_request', { field, detail: issue.message.slice(0, 200) });
    }
    parts[part] = result.output;
  }
  return parts;
}

function handler(route: Route, authenticate: Authenticate): RequestHandler {
  const { endpoint } = route;
  return async (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // The database's own limits add up, so the request as a whole has one too.
    const deadline = new AbortController();
    const timer = setTimeout(() => {
      deadline.abort(new ApiError('unavailable'));
      next(deadline.signal.reason);
    }, REQUEST_TIMEOUT_MS);

    try {
      const caller =
        endpoint.access === 'user' ? await authenticate(request.headers.authorization) : undefined;
      const parts = parseRequest(endpoint, request);
      const reply = await route.handle({ ...parts, caller, deadline: deadline.signal, request });
      clearTimeout(timer);
      if (response.headersSent) return;
      if (reply instanceof PreparedReply) await reply.send(request, response);
      else if (endpoint.response) response.json(reply);
      else response.status(204).end();
    } catch (error) {
      clearTimeout(timer);
      if (!response.headersSent) next(error);
    }
  };
}

export function mount(app: Express, route: Route, authenticate: Authenticate): void {
  const { method, path, body, conditional } = route.endpoint;
  const middleware: RequestHandler[] = [];
  if (body) middleware.push(express.json({ limit: MAX_BODY }));
  if (!conditional) middleware.push(compression({ threshold: '8kb' }));
  app[method](path, ...middleware, handler(route, authenticate));
}
