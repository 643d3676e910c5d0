import { Locale } from '@fmp/contract/account';
import { createInstance, type i18n } from 'i18next';
import * as v from 'valibot';
import { deviceStorage } from '../api/device-storage';
import type { Catalogue } from './catalogue';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pt } from './pt';
import { tr } from './tr';

export const catalogues: Record<Locale, Catalogue> = { en, tr, es, fr, it, pt };

const STORAGE_KEY = 'locale';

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

/** Starts in the language last chosen, or else the phone's, and remembers each later choice. */
export async function restoreTranslator(): Promise<i18n> {
  const stored = await deviceStorage.getItem(STORAGE_KEY).catch(() => null);
  const wanted = stored ?? new Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2);
  const translator = createTranslator(v.is(Locale, wanted) ? wanted : 'en');
  translator.on('languageChanged', (locale) => void deviceStorage.setItem(STORAGE_KEY, locale));
  return translator;
}
