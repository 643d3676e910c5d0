import type { Match } from '@fmp/contract/matches';
import { PLANS } from '@fmp/contract/plans';
import { FINISHED_KEPT_HOURS, isFinished } from '@fmp/contract/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { localDate } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useNow } from '../../ui/use-now';
import { usePlan } from '../account/use-account';
import { MatchGroups } from '../matches/MatchGroups';
import { useChangeTracked } from './use-change-tracked';
import { useTracked } from './use-tracked';

const NONE: Match[] = [];

export function TrackedList(): ReactElement {
  const { t } = useTranslation('tracking');
  const query = useTracked();
  const change = useChangeTracked();
  const limit = PLANS[usePlan()].trackedMatches;
  const today = localDate(useNow());
  const matches = query.data?.matches ?? NONE;
  const finished = matches.filter(isFinished);

  function clearFinished(): void {
    for (const match of finished) change({ match, isTracked: false });
  }

  const footer = (
    <View>
      <Text variant="caption" align="center">
        {t('places', { used: matches.length, limit, hours: FINISHED_KEPT_HOURS })}
      </Text>
      {finished.length > 0 && (
        <Button kind="plain" label={t('clearFinished')} onPress={clearFinished} />
      )}
    </View>
  );

  return (
    <MatchGroups
      query={query}
      matches={matches}
      date={today}
      showsHalfTime
      empty={<EmptyState icon="bookmark-outline" title={t('empty.title')} hint={t('empty.hint')} />}
      footer={matches.length > 0 ? footer : undefined}
    />
  );
}
