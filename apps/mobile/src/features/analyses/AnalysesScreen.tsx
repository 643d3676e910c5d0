import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/use-session';
import { EmptyState } from '../../ui/EmptyState';
import { QueryList } from '../../ui/QueryList';
import { Screen } from '../../ui/Screen';
import { CreditBadge } from '../account/CreditBadge';
import { AnalysisRow } from './AnalysisRow';
import { pastAnalyses } from './past-analyses';
import { TypedMatchLink } from './TypedMatchLink';

export function AnalysesScreen(): ReactElement {
  const { t } = useTranslation('analysis');
  const { call } = useSession();
  const query = useInfiniteQuery(pastAnalyses(call));

  return (
    <Screen title={t('past.title')} actions={<CreditBadge />}>
      <QueryList
        query={query}
        data={query.data?.pages.flatMap((page) => page.analyses)}
        keyExtractor={(analysis) => analysis.id}
        renderItem={({ item }) => <AnalysisRow analysis={item} />}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        header={<TypedMatchLink />}
        empty={
          <EmptyState
            icon="chart-box-outline"
            title={t('past.emptyTitle')}
            hint={t('past.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
