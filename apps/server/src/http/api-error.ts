import type { ErrorBody, ErrorCode } from '@fmp/contract/errors';

/** A refusal to answer the caller with. Thrown inside a transaction, it also rolls that back. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    { cause, ...where }: Omit<ErrorBody['error'], 'code'> & ErrorOptions = {},
  ) {
    super(code, { cause });
    this.body = { error: { code, ...where } };
  }
}

/** The value, or a 404 when the query found none. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new ApiError('not_found');
  return value;
}
