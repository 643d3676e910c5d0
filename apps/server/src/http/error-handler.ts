import { ERROR_STATUS } from '@fmp/contract/errors';
import type { ErrorRequestHandler } from 'express';
import { isOutage } from '../db/outage.ts';
import { ApiError } from './api-error.ts';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid_request', { field: 'params' });
  // express's body parser marks the errors that are the sender's fault.
  const { expose, status } = error as { expose?: boolean; status?: number };
  if (expose)
    return new ApiError(status === 413 ? 'too_large' : 'invalid_request', { field: 'body' });
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal');
}

/** Only stacks are logged: an error's other properties can hold the request, tokens and all. */
export function getStackTraces(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  return [error.stack ?? error.message, ...getStackTraces(error.cause)];
}

export const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (response.headersSent) return;
  const { body, retryAfterSeconds } = toApiError(error);
  const { code } = body.error;
  const status = ERROR_STATUS[code];
  // `observeRequests` adds this to the request's log line.
  response.locals.error = { code, stacks: status >= 500 ? getStackTraces(error) : undefined };
  if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
  response.status(status).json(body);
};
