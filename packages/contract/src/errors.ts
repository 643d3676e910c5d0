import * as v from 'valibot';

/** Every refusal travels as one of these codes, with this HTTP status. The app words it. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_signature: 400,
  unauthorized: 401,
  sign_in_rejected: 401,
  session_ended: 401,
  no_credits: 402,
  daily_limit: 403,
  vip_required: 403,
  info_limit: 403,
  tracking_limit: 403,
  video_limit: 403,
  videos_not_offered: 403,
  not_found: 404,
  match_cancelled: 409,
  match_not_rated: 409,
  key_reused: 409,
  inputs_outdated: 409,
  deletion_pending: 409,
  purchase_belongs_to_another: 409,
  too_large: 413,
  odds_required: 422,
  odds_incomplete: 422,
  odds_implausible: 422,
  purchase_invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  store_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const ErrorBody = v.object({
  error: v.object({
    code: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]),
    /** The part of the request at fault, such as `body.home.rows.0.scored`. */
    field: v.optional(v.string()),
    /** English, for developers. Never shown to a fan. */
    detail: v.optional(v.string()),
  }),
});
export type ErrorBody = v.InferOutput<typeof ErrorBody>;
