import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../ui/LinkRow';
import { useHistory, useYesterday } from './queries';
import { useRecordWords } from './use-record-words';

export function ScorecardLink(): ReactElement {
  const { t } = useTranslation(['record', 'markets', 'common']);
  const navigation = useNavigation();
  const words = useRecordWords();
  const yesterday = useYesterday();
  const { data } = useHistory({ market: 'result', line: null }, { from: yesterday, to: yesterday });
  const day = data?.days[0];
  const detail = day?.count
    ? t('link.tally', { market: t('markets:name.result'), tally: words.hitsAndMisses(day) })
    : t('link.hint');

  return (
    <LinkRow
      icon="check-decagram-outline"
      title={t('link.title')}
      detail={data?.sample ? `${detail} · ${t('common:sample')}` : detail}
      onPress={() => navigation.navigate('Scorecard')}
    />
  );
}
