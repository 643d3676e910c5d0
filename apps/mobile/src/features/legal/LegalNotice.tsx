import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { LegalLinks } from './LegalLinks';

export function LegalNotice(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Card title={t('title')}>
      <Text variant="caption">{t('purpose')}</Text>
      <Text variant="caption">{t('estimates')}</Text>
      <LegalLinks />
    </Card>
  );
}
