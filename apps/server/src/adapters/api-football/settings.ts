import * as v from 'valibot';

export const API_FOOTBALL_SETTINGS = {
  // A header that is refused would put the key into an error message.
  API_FOOTBALL_KEY: v.optional(
    v.pipe(v.string(), v.regex(/^[\w-]+$/, 'must be letters and digits')),
  ),
  API_FOOTBALL_URL: v.optional(v.pipe(v.string(), v.url('must be an address'))),
};
