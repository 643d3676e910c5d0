import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout } from '../../ui/layout';
import { Pill } from '../../ui/Pill';
import { Tap } from '../../ui/Tap';
import { allowanceLeft, useAccount } from './use-account';

/** How many analyses the user can run right now, and the way to more. */
export function CreditBadge(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: account } = useAccount();
  if (!account) return null;

  const isFree = account.plan === 'free';
  const count = allowanceLeft(account) + account.credits;
  return (
    <Tap
      aria-label={t(isFree ? 'credits' : 'analysesLeft', { count })}
      onPress={() => (isFree ? navigation.navigate('GetCredits') : navigation.navigate('Plans'))}
      style={[layout.centred, styles.badge]}
    >
      <Pill icon="lightning-bolt" label={String(count)} tone="primary" />
    </Tap>
  );
}

const styles = StyleSheet.create({ badge: { paddingLeft: 2, paddingRight: 10 } });
