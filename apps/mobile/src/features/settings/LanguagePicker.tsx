import { LOCALES } from '@fmp/contract/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, useLocale } from '../../i18n/languages';
import type { IconName } from '../../ui/Icon';
import { Picker } from '../../ui/Picker';

const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGES[value].name }));

export function LanguagePicker({ icon }: { icon?: IconName }): ReactElement {
  const { t, i18n } = useTranslation('account');
  const locale = useLocale();
  return (
    <Picker
      title={t('settings.language')}
      icon={icon}
      options={OPTIONS}
      value={locale}
      onChange={(next) => void i18n.changeLanguage(next)}
    />
  );
}
