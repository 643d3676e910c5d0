import type { Locale } from '@fmp/contract/account';
import { createInstance, type i18n } from 'i18next';
import type { Catalogue } from './catalogue';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pt } from './pt';
import { tr } from './tr';

export const catalogues: Record<Locale, Catalogue> = { en, tr, es, fr, it, pt };

export function createTranslator(locale: Locale): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    resources: catalogues,
    defaultNS: 'common',
    fallbackLng: 'en',
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
