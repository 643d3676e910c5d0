import type { RewardOffer } from '@fmp/contract/rewards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GAP, RADIUS, TOUCH, usePalette } from '../../ui/theme';
import { useRewardOffer } from './use-reward-offer';
import { useTimeUntil } from './use-time-until';

export function HappyHour({
  endsAt,
  creditsPerVideo,
}: NonNullable<RewardOffer['happyHour']>): ReactElement {
  const { t } = useTranslation('credits');
  const backgroundColor = usePalette().paidContainer;
  return (
    <View style={[layout.row, styles.banner, { backgroundColor }]}>
      <Icon name="clock-plus-outline" tone="paid" />
      <View style={[layout.spread, layout.fill]}>
        <Text tone="paid" style={layout.shrink}>
          <Text variant="strong" tone="paid">
            {t('happyHour')}
          </Text>
          {` · ${t('happyHourPays', { count: creditsPerVideo })}`}
        </Text>
        <Text variant="strong" tone="paid">
          {useTimeUntil(endsAt)}
        </Text>
      </View>
    </View>
  );
}

export function HappyHourBanner(): ReactElement | null {
  const navigation = useNavigation();
  const happyHour = useRewardOffer().data?.happyHour;
  if (!happyHour) return null;
  return (
    <Tap onPress={() => navigation.navigate('GetCredits')}>
      <HappyHour {...happyHour} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH, paddingHorizontal: GAP, paddingVertical: 8, borderRadius: RADIUS },
});
