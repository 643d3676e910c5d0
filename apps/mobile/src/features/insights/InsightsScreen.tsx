import { type Insights, openInsights } from '@fmp/contract/insights';
import { unlocks } from '@fmp/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/routes';
import { EmptyState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/LinkRow';
import { QueryPage } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { usePlan } from '../account/use-account';
import { CountedScreen } from '../info/CountedScreen';
import { useCountedQuery } from '../info/use-counted-query';
import { NoteCard } from './NoteCard';

export function InsightsScreen({ route, navigation }: ScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation('insights');
  const query = useCountedQuery(openInsights, { params: { id: route.params.matchId } });
  const isColoured = unlocks(usePlan(), 'vip');

  function content({ standouts, background, ...clubs }: Insights): ReactElement {
    if (standouts.length + background.length === 0) {
      return (
        <EmptyState icon="lightbulb-outline" title={t('empty.title')} hint={t('empty.hint')} />
      );
    }
    const shared = { clubs, isColoured };
    return (
      <>
        <NoteCard title={t('standouts')} aside={t('order')} notes={standouts} {...shared} />
        <NoteCard title={t('background')} notes={background} {...shared} />
        {!isColoured && (
          <LinkRow
            icon="lock-outline"
            tone="paid"
            title={t('colours.title')}
            detail={t('colours.detail')}
            onPress={() => navigation.navigate('Plans', { reason: 'commentary' })}
          />
        )}
        <Text variant="caption" align="center">
          {t('basis')}
        </Text>
      </>
    );
  }

  return (
    <CountedScreen title={t('title')} query={query}>
      <QueryPage query={query}>{content}</QueryPage>
    </CountedScreen>
  );
}
