import { LOCALES, type Locale } from '@fmp/contract/account';
import { LEGAL_PAGES, type LegalPage } from '@fmp/contract/deletion';
import { deletionForm } from './deletion-form.ts';
import { type Html, html } from './html.ts';
import type { Site } from './site.ts';
import { en, type Words } from './words/en.ts';
import { es } from './words/es.ts';
import { fr } from './words/fr.ts';
import { it } from './words/it.ts';
import { pt } from './words/pt.ts';
import { tr } from './words/tr.ts';

const APP_NAME = 'Match Probability';
const WORDS: Record<Locale, Words> = { en, tr, es, fr, it, pt };

const STYLE = html`
:root { color-scheme: light dark; --ground: #f3f5f4; --text: #121a17; --accent: #0b6e4f }
@media (prefers-color-scheme: dark) { :root { --ground: #0d1311; --text: #eaf0ed; --accent: #5ad6a3 } }
body { max-width: 40rem; margin: auto; padding: 1rem; background: var(--ground); color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
h1 { line-height: 1.2 }
h2 { margin: 1.5rem 0 -0.5rem; font-size: 1.1rem }
nav { display: flex; flex-wrap: wrap; column-gap: 1rem; line-height: 2.75rem }
a { color: var(--accent) }
[aria-current="true"] { color: inherit; font-weight: 600; text-decoration: none }
button { padding: 0.8rem 1.5rem; border: 0; border-radius: 2rem; background: #c22b2b; color: #fff; font: inherit }`;

interface Visit {
  page: LegalPage;
  locale: Locale;
  /** Marks the style and scripts that the page's Content-Security-Policy allows. */
  nonce: string;
}

export function renderPage(site: Site, { page, locale, nonce }: Visit): Html {
  const words = WORDS[locale];
  const { title, sections } = words.pages[page];
  const link = (to: LegalPage, lang: Locale, label: string): Html =>
    html`<a href="${to}?lang=${lang}" lang="${lang}" aria-current="${String(to === page && lang === locale)}">${label}</a>`;

  return html`<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${APP_NAME}</title>
<style nonce="${nonce}">${STYLE}</style>
<header>
  <strong>${APP_NAME}</strong>
  <nav>${LEGAL_PAGES.map((to) => link(to, locale, words.pages[to].title))}</nav>
</header>
<main>
  <h1>${title}</h1>
  ${sections.map(({ heading, text }) => html`<h2>${heading}</h2><p>${text}</p>`)}
  ${page === 'delete-account' ? deletionForm(site, words.form, { locale, nonce }) : ''}
  <h2>${words.contact}</h2>
  <p>${site.operator} · <a href="mailto:${site.email}">${site.email}</a></p>
</main>
<footer>
  <nav aria-label="${words.languages}">${LOCALES.map((lang) => link(page, lang, WORDS[lang].language))}</nav>
</footer>
</html>`;
}
