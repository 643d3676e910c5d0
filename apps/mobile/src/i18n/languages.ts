import type { Locale } from '@fmp/contract/account';
import { useTranslation } from 'react-i18next';

/** Each language's own name for itself, and the region whose dates and numbers it uses. */
export const LANGUAGES: Record<Locale, { name: string; tag: string }> = {
  en: { name: 'English', tag: 'en-GB' },
  tr: { name: 'Türkçe', tag: 'tr-TR' },
  es: { name: 'Español', tag: 'es-ES' },
  fr: { name: 'Français', tag: 'fr-FR' },
  it: { name: 'Italiano', tag: 'it-IT' },
  pt: { name: 'Português', tag: 'pt-BR' },
};

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}
