import { type Endpoint, REQUEST_PARTS } from '@fmp/contract/endpoint';
import compression from 'compression';
import express, { type Express, type Request, type RequestHandler } from 'express';
import * as v from 'valibot';
import { REQUEST_TIMEOUT_MS } from '../db/connection.ts';
import { ApiError } from './api-error.ts';
import { PreparedReply } from './prepared-reply.ts';
import type { Authenticate, Deadline, Route } from './route.ts';

const MAX_BODY_BYTES = 64 * 1024;
/** A smaller response arrives in one round trip, so compressing it would cost CPU and save no time. */
const TCP_INITIAL_WINDOW_BYTES = 14_000;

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

/** `express.json` reads an oversized body to its end before it rejects it. */
const rejectOversizedBody: RequestHandler = (request, _response, next) => {
  const isOversized = Number(request.headers['content-length']) > MAX_BODY_BYTES;
  next(isOversized ? new ApiError('too_large', { field: 'body' }) : undefined);
};

function createHandler(route: Route, authenticate: Authenticate): RequestHandler {
  const { endpoint } = route;
  return async (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // The pool, statement and transaction timeouts add up, so the request has its own.
    let timeoutError: ApiError | undefined;
    const timer = setTimeout(() => {
      timeoutError = new ApiError('unavailable');
      next(timeoutError);
    }, REQUEST_TIMEOUT_MS);
    const deadline: Deadline = {
      expiresAt: new Date(Date.now() + REQUEST_TIMEOUT_MS),
      throwIfAborted() {
        if (timeoutError) throw timeoutError;
      },
    };

    try {
      const caller = await authenticate(endpoint, request);
      const { params, query, body } = parseRequest(endpoint, request);
      const reply = await route.handle({ params, query, body, caller, deadline, request });
      clearTimeout(timer);
      if (timeoutError) return;
      if (reply instanceof PreparedReply) await reply.send(request, response);
      else if (endpoint.response) response.json(reply);
      else response.status(204).end();
    } catch (error) {
      clearTimeout(timer);
      if (!timeoutError) next(error);
    }
  };
}

export function mount(app: Express, route: Route, authenticate: Authenticate): void {
  const { method, path, body, conditional } = route.endpoint;
  const middleware: RequestHandler[] = [];
  if (body) middleware.push(rejectOversizedBody, express.json({ limit: MAX_BODY_BYTES }));
  if (!conditional) middleware.push(compression({ threshold: TCP_INITIAL_WINDOW_BYTES }));
  app[method](path, ...middleware, createHandler(route, authenticate));
}
