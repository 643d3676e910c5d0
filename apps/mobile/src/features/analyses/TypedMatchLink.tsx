import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../ui/LinkRow';

export function TypedMatchLink(): ReactElement {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="pencil-outline"
      title={t('typed.title')}
      detail={t('typed.detail')}
      onPress={() => navigation.navigate('AnalysisInput')}
    />
  );
}
