import type { Match } from '@fmp/contract/matches';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../ui/Button';
import { allowanceLeft, useAccount } from '../account/use-account';
import { useMoreAnalyses } from './use-more-analyses';

export function AnalyseButton({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getMore = useMoreAnalyses();
  const { data: account } = useAccount();
  const hasNoneLeft = account !== undefined && allowanceLeft(account) + account.credits === 0;

  return (
    <Button
      label={t('analyse')}
      disabled={!isOnline || match.status === 'cancelled'}
      onPress={
        hasNoneLeft ? getMore : () => navigation.navigate('AnalysisInput', { matchId: match.id })
      }
    />
  );
}
