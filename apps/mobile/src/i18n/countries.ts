import type { Locale } from '@fmp/contract/account';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from './languages';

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
  const { t } = useTranslation();
  const { countries } = NAMES[useLocale()];
  return useCallback(
    (code) => {
      const own: Record<string, string> = t('countries', { returnObjects: true });
      const [name = code] = [own[code] ?? countries[code]].flat();
      return name;
    },
    [t, countries],
  );
}
