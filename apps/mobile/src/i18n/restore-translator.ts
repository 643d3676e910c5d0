import { Locale } from '@fmp/contract/account';
import type { i18n } from 'i18next';
import * as v from 'valibot';
import { deviceStorage } from '../api/device-storage';
import { createTranslator } from './translator';

const STORAGE_KEY = 'locale';

/** Uses the stored locale, or else the device locale, and stores each later change. */
export async function restoreTranslator(): Promise<i18n> {
  const storedLocale = await deviceStorage.getItem(STORAGE_KEY).catch(() => null);
  const locale = storedLocale ?? new Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2);
  const translator = createTranslator(v.is(Locale, locale) ? locale : 'en');
  translator.on('languageChanged', (next) => void deviceStorage.setItem(STORAGE_KEY, next));
  return translator;
}
