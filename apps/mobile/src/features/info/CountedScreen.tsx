import { PLANS } from '@fmp/contract/plans';
import type { Side } from '@fmp/contract/primitives';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../api/problem';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import type { Query } from '../../ui/QueryStatus';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAccount } from '../account/use-account';
import { formatFixture } from '../matches/use-match-words';

/** Undefined on a plan without a limit. */
function useMatchesLeft(): number | undefined {
  const { data: account } = useAccount();
  const limit = account && PLANS[account.plan].dailyInfoMatches;
  return limit ? Math.max(0, limit - account.today.infoMatchIds.length) : undefined;
}

interface Props {
  title: string;
  query: Query<Record<Side, { name: string }>>;
  children: ReactNode;
}

/** The frame of Info and Insights: what is left of the day's free matches, or the way to more. */
export function CountedScreen({ title, query, children }: Props): ReactElement {
  const { t } = useTranslation(['info', 'common', 'errors']);
  const navigation = useNavigation();
  const left = useMatchesLeft();

  if (query.error && problemOf(query.error) === 'info_limit') {
    return (
      <Screen title={title}>
        <Page>
          <EmptyState
            icon="lock-outline"
            title={t('quota.title')}
            hint={t('errors:info_limit')}
            action={{
              label: t('common:seePlans'),
              onPress: () => navigation.navigate('Plans', { reason: 'info' }),
            }}
          />
        </Page>
      </Screen>
    );
  }

  const subtitle = query.data && formatFixture(query.data.home.name, query.data.away.name);
  const footer = left !== undefined && (
    <Text variant="caption" align="center" maxFontSizeMultiplier={1.4}>
      {t('quota.left', { count: left })}
    </Text>
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      {children}
    </Screen>
  );
}
