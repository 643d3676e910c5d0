import { ErrorBody, type ErrorCode } from '@fmp/contract/errors';
import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import * as v from 'valibot';

/** Why a call failed. Each has its words in the `errors` catalogue. */
export type Problem = ErrorCode | 'offline';

export function problemOf(error: unknown): Problem {
  if (!isAxiosError(error)) return 'internal';
  const refusal = v.safeParse(ErrorBody, error.response?.data);
  if (refusal.success) return refusal.output.error.code;
  return onlineManager.isOnline() ? 'unavailable' : 'offline';
}
