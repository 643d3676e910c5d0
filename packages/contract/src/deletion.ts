import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Token } from './primitives.ts';

/** Until then, signing in again can call a deletion off. */
export const PURGE_AFTER_DAYS = 7;

/** The web pages that the stores require, each at `/<name>?lang=<locale>`. */
export const LEGAL_PAGES = ['privacy', 'terms', 'delete-account'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const requestDeletion = endpoint({
  method: 'post',
  path: '/me/deletion',
  summary: `Sign the caller out everywhere, and erase their data after ${PURGE_AFTER_DAYS} days`,
  access: 'user',
  body: v.object({ confirmed: v.literal(true) }),
});

export const requestDeletionOnWeb = endpoint({
  method: 'post',
  path: '/delete-account',
  summary: 'The same request from the web page, for the account that a Google ID token proves',
  access: 'public',
  body: v.object({ idToken: Token, confirmed: v.literal(true) }),
  errors: ['sign_in_rejected', 'not_found'],
});
