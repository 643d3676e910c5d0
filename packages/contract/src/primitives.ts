import * as v from 'valibot';

/** A league's, team's or match's id, such as `m_9012`. */
export const Id = v.pipe(v.string(), v.regex(/^[\w-]{1,32}$/, 'Expected an id such as m_9012'));
export const IdParams = v.object({ id: Id });

export const Uuid = v.pipe(v.string(), v.uuid());

export const Count = v.pipe(v.number(), v.integer(), v.minValue(0));

export const Probability = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** A moment, in ISO 8601 with its offset. */
export const Instant = v.pipe(v.string(), v.isoTimestamp());

export const CalendarDate = v.pipe(
  v.string(),
  v.regex(/^(19|20)\d\d-\d\d-\d\d$/, 'Expected YYYY-MM-DD, from 1900 to 2099'),
  v.check((date) => new Date(date).toJSON()?.startsWith(date) === true, 'No such date'),
);

/** Typed text, without the control characters and lone surrogates that PostgreSQL refuses. */
export function text(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.check((value) => !/[\p{Cc}\p{Cs}]/u.test(value), 'Expected printable text'),
  );
}

/** A signed token that someone else issued, checked by its own verifier. */
export const Token = v.pipe(
  v.string(),
  v.maxLength(8192),
  v.regex(/^[\w.-]+$/, 'Expected a token'),
);

export const SIDES = ['home', 'away'] as const;
export const Side = v.picklist(SIDES);
export type Side = v.InferOutput<typeof Side>;

/** The home side's figure, then the away side's. */
export const Pair = v.tuple([v.number(), v.number()]);
export type Pair = v.InferOutput<typeof Pair>;
