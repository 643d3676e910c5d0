import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { Level, Logger } from 'pino';
import { Histogram, type Registry } from 'prom-client';

const REQUEST_ID_PATTERN = /^[\w.=-]{1,64}$/;
/** nginx's status for a client that disconnected before the response. */
const CLIENT_CLOSED_REQUEST = 499;

function getRequestId(request: Request): string {
  const proxyId = request.get('X-Request-Id');
  return proxyId && REQUEST_ID_PATTERN.test(proxyId) ? proxyId : randomUUID();
}

/** Successful GETs are mostly polls, thousands per second, so by default only metrics count them. */
function getLogLevel(method: string, status: number): Level {
  if (status >= 500) return 'error';
  return status >= 400 || method !== 'GET' ? 'info' : 'debug';
}

/** Gives each request an id, a log line and a latency sample. Logs no header, query or body. */
export function observeRequests(log: Logger, registry: Registry): RequestHandler {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 5.5],
    registers: [registry],
  });

  return (request, response, next) => {
    const startedAt = performance.now();
    const id = getRequestId(request);
    response.setHeader('X-Request-Id', id);

    response.on('close', () => {
      const { method } = request;
      const route: string = request.route?.path ?? 'unknown';
      const status = response.writableEnded ? response.statusCode : CLIENT_CLOSED_REQUEST;
      const elapsedMs = performance.now() - startedAt;
      const { error } = response.locals;
      durations.observe({ method, route, status }, elapsedMs / 1000);
      const level = getLogLevel(method, status);
      log[level](
        { id, method, route, status, durationMs: Math.round(elapsedMs), error },
        'request',
      );
    });
    next();
  };
}
