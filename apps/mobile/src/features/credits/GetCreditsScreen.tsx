import type { Account } from '@fmp/contract/account';
import { PLANS } from '@fmp/contract/plans';
import { CREDITS_PER_VIDEO } from '@fmp/contract/rewards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { LinkRow } from '../../ui/LinkRow';
import { layout } from '../../ui/layout';
import { QueryPage } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAccount } from '../account/use-account';
import { HappyHour } from './HappyHourBanner';
import { useRewardOffer } from './use-reward-offer';
import { VideosToday } from './VideosToday';

function WaysToMore({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const navigation = useNavigation();
  const { hasVideos = true, happyHour } = useRewardOffer().data ?? {};
  const isCapped = account.today.videosWatched >= PLANS.free.dailyVideos;
  return (
    <>
      {happyHour && <HappyHour {...happyHour} />}
      {hasVideos ? (
        <VideosToday
          account={account}
          creditsPerVideo={happyHour?.creditsPerVideo ?? CREDITS_PER_VIDEO}
        />
      ) : (
        <Banner icon="information-outline" message={t('noVideo')} />
      )}
      <LinkRow
        icon="crown-outline"
        tone="paid"
        title={t('common:seePlans')}
        detail={t('upgrade', { analyses: PLANS.premium.dailyAnalyses })}
        onPress={() =>
          navigation.navigate('Plans', isCapped ? { reason: 'dailyLimit' } : undefined)
        }
      />
    </>
  );
}

export function GetCreditsScreen(): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  return (
    <Screen title={t('title')}>
      <QueryPage query={useAccount()}>
        {(account) => (
          <>
            <Card>
              <View style={[layout.row, layout.centred]}>
                <Icon name="lightning-bolt" size={32} tone="primary" />
                <Text variant="display" style={layout.shrink}>
                  {t('common:credits', { count: account.credits })}
                </Text>
              </View>
              <Text variant="caption" align="center">
                {t('worth')}
              </Text>
            </Card>
            {account.plan === 'free' ? (
              <WaysToMore account={account} />
            ) : (
              <Banner icon="crown-outline" message={t('noAds')} />
            )}
          </>
        )}
      </QueryPage>
    </Screen>
  );
}
