import type { Locale } from '@fmp/contract/account';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import { useCallback } from 'react';
import { useLocale } from './languages';
import { catalogues } from './translator';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Locale, { countries: Record<string, string | string[]> }> = {
  en,
  tr,
  es,
  fr,
  it,
  pt,
};

/** Names a league's country. The catalogue has football's own nations and the everyday names. */
export function useCountryName(): (code: string) => string {
  const locale = useLocale();
  return useCallback(
    (code) => {
      const overrides: Record<string, string> = catalogues[locale].common.countries;
      const names = overrides[code] ?? NAMES[locale].countries[code];
      return (Array.isArray(names) ? names[0] : names) ?? code;
    },
    [locale],
  );
}
