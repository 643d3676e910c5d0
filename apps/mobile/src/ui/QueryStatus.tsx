import { type UseQueryResult, useIsRestoring } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { problemOf } from '../api/problem';
import { useFormat } from '../i18n/format';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { usePalette } from './theme';

export type Query<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> & {
  refetch(): Promise<unknown>;
};

interface Props {
  query: Query;
  /** From a reply that says so: when the feed last answered. */
  staleSince?: string | null;
}

/**
 * Goes above a query's content. Without data it is the skeleton, error or offline state. With data
 * it says how old that is when it may be out of date, and is otherwise nothing.
 */
export function QueryStatus({ query, staleSince }: Props): ReactElement | null {
  const { t } = useTranslation(['common', 'errors']);
  const format = useFormat();
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();
  const retry = { label: t('retry'), busy: query.isFetching, onPress: () => void query.refetch() };

  if (query.data === undefined) {
    if (!isOnline && !isRestoring)
      return <EmptyState icon="wifi-off" title={t('offline.title')} hint={t('offline.hint')} />;
    if (!query.error) return <Skeleton />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('loadFailed')}
        hint={t(`errors:${problemOf(query.error)}`)}
        action={retry}
      />
    );
  }

  if (isOnline && !query.error && !staleSince) return null;
  const time = format.moment(staleSince ?? query.dataUpdatedAt);
  if (!isOnline) return <Banner icon="wifi-off" message={t('saved.offline', { time })} />;
  if (!query.error)
    return <Banner icon="clock-alert-outline" message={t('saved.feedStale', { time })} />;

  const problem = problemOf(query.error);
  const message =
    problem === 'unavailable'
      ? t('saved.serverDown', { time })
      : t('saved.requestFailed', { reason: t(`errors:${problem}`), time });
  return <Banner icon="cloud-alert-outline" message={message} action={retry} />;
}

/** Pull to refresh. It spins only for a pull, never for a poll. */
export function useRefreshControl(
  query: Pick<Query, 'refetch'>,
): ReactElement<RefreshControlProps> {
  const { primary, surface } = usePalette();
  const isOnline = useIsOnline();
  const [isPulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
