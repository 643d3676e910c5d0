import * as v from 'valibot';
import { Locale, TimeZone } from './account.ts';
import { endpoint } from './endpoint.ts';
import { Token, Uuid } from './primitives.ts';

export const Tokens = v.object({ userId: Uuid, accessToken: v.string(), refreshToken: v.string() });
export type Tokens = v.InferOutput<typeof Tokens>;

export const signInWithGoogle = endpoint({
  method: 'post',
  path: '/auth/google',
  summary: 'Exchange a Google ID token for a session, creating the account at first sight',
  access: 'public',
  body: v.object({
    idToken: Token,
    /** The user has confirmed being 18 or over. */
    adult: v.literal(true),
    locale: Locale,
    timeZone: TimeZone,
    /** The answer to `deletion_pending`: keep the account after all. */
    cancelDeletion: v.optional(v.boolean(), false),
  }),
  response: Tokens,
  errors: ['sign_in_rejected', 'deletion_pending'],
});

export const refreshSession = endpoint({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new pair. Reusing an old one ends the session',
  access: 'public',
  body: v.object({ refreshToken: Token }),
  response: Tokens,
  errors: ['session_ended'],
});

export const signOut = endpoint({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End the session that a refresh token belongs to',
  access: 'public',
  body: v.object({ refreshToken: Token }),
  errors: ['session_ended'],
});
