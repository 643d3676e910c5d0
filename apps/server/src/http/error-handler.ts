import { ERROR_STATUS } from '@fmp/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutage } from '../db/outage.ts';
import { ApiError } from './api-error.ts';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) return new ApiError('unavailable');
  if (error instanceof URIError) return new ApiError('invalid_request', { field: 'params' });
  // express's body parser marks the errors that are the sender's fault.
  const { expose, status } = error as { expose?: boolean; status?: number };
  if (expose)
    return new ApiError(status === 413 ? 'too_large' : 'invalid_request', { field: 'body' });
  return new ApiError('internal');
}

/** Only stacks are logged: an error's other properties can hold the request, tokens and all. */
export function stacksOf(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  return [error.stack ?? error.message, ...stacksOf(error.cause)];
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { body } = toApiError(error);
    const status = ERROR_STATUS[body.error.code];
    if (status >= 500) {
      log.error(
        { method: request.method, path: request.path, status, stacks: stacksOf(error) },
        'request failed',
      );
    }
    if (!response.headersSent) response.status(status).json(body);
  };
}
