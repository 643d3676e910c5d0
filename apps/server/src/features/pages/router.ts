import { randomUUID } from 'node:crypto';
import { LOCALES, Locale } from '@fmp/contract/account';
import { LEGAL_PAGES } from '@fmp/contract/deletion';
import { type Request, Router } from 'express';
import * as v from 'valibot';
import { ApiError } from '../../http/api-error.ts';
import type { Services } from '../../services.ts';
import { renderPage } from './layout.ts';

const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';

function headers(nonce: string): Record<string, string> {
  return {
    'Content-Security-Policy': [
      "default-src 'none'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
      `script-src 'nonce-${nonce}'`,
      `style-src 'nonce-${nonce}' ${GOOGLE_SIGN_IN}`,
      `connect-src 'self' ${GOOGLE_SIGN_IN}`,
      `frame-src ${GOOGLE_SIGN_IN}`,
    ].join('; '),
    // Google's button must learn our origin, and its pop-up must be able to answer.
    'Referrer-Policy': 'strict-origin-when-cross-origin',
    'Cross-Origin-Opener-Policy': 'same-origin-allow-popups',
    'Cache-Control': 'no-store',
  };
}

function localeOf(request: Request): Locale {
  const wanted = [request.query.lang, request.acceptsLanguages(...LOCALES)];
  return wanted.find((locale) => v.is(Locale, locale)) ?? 'en';
}

/** The privacy policy, the terms and the deletion page. */
export function legalPages({ site }: Pick<Services, 'site'>): Router {
  const router = Router({ strict: true });
  for (const page of LEGAL_PAGES) {
    router.get(`/${page}`, (request, response) => {
      if (!site) throw new ApiError('not_found', { detail: 'The operator is not set up' });
      const nonce = randomUUID();
      const { markup } = renderPage(site, { page, locale: localeOf(request), nonce });
      response.set(headers(nonce)).send(markup);
    });
  }
  return router;
}
