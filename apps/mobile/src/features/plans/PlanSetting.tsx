import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../ui/LinkRow';
import { usePlan } from '../account/use-account';

export function PlanSetting(): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="crown-outline"
      tone="paid"
      title={t('yours')}
      detail={t(`common:plan.${usePlan()}`)}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
