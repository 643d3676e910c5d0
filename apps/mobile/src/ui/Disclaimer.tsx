import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

/** The footer of every screen that shows estimates. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" align="center" maxFontSizeMultiplier={1.4}>
      {t('disclaimer')}
    </Text>
  );
}
