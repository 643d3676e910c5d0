import type { ErrorBody, ErrorCode } from '@fmp/contract/errors';

interface ApiErrorOptions extends Omit<ErrorBody['error'], 'code'>, ErrorOptions {
  retryAfterSeconds?: number;
}

/** A refusal to answer the caller with. Thrown inside a transaction, it also rolls that back. */
export class ApiError extends Error {
  readonly body: ErrorBody;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, { cause, retryAfterSeconds, ...details }: ApiErrorOptions = {}) {
    super(code, { cause });
    this.body = { error: { code, ...details } };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** The value, or a 404 when the query found none. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new ApiError('not_found');
  return value;
}
