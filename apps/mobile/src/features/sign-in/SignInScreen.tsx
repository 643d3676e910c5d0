import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsOnline } from '../../api/connectivity';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Prompt } from '../../ui/Prompt';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GAP, GUTTER } from '../../ui/theme';
import { LegalLinks } from '../legal/LegalLinks';
import { LanguagePicker } from '../settings/LanguagePicker';
import { useSignIn } from './use-sign-in';
import { Welcome } from './Welcome';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'errors']);
  const isOnline = useIsOnline();
  const [isAdult, setAdult] = useState(false);
  const { isBusy, problem, start, keepAccount, dismissProblem } = useSignIn();
  const hasFailed = problem !== undefined && problem !== 'deletion_pending';

  return (
    <SafeAreaView role="main" style={layout.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.language}>
          <LanguagePicker />
        </View>
        <Welcome />
        {!isOnline && <Banner icon="wifi-off" message={t('errors:offline')} />}
        {isOnline && hasFailed && (
          <Banner isError icon="alert-circle-outline" message={t(`errors:${problem}`)} />
        )}
        <Tap
          role="checkbox"
          aria-checked={isAdult}
          onPress={() => setAdult(!isAdult)}
          style={layout.row}
        >
          <Icon
            name={isAdult ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            tone={isAdult ? 'primary' : 'muted'}
          />
          <Text variant="strong" style={layout.fill}>
            {t('signIn.adult')}
          </Text>
        </Tap>
        <Button
          icon={hasFailed ? 'refresh' : 'google'}
          label={t(hasFailed ? 'common:retry' : 'signIn.google')}
          disabled={!isAdult || !isOnline}
          busy={isBusy}
          onPress={start}
        />
        <Text variant="caption" align="center">
          {t('signIn.terms')}
        </Text>
        <LegalLinks />
      </ScrollView>
      {problem === 'deletion_pending' && (
        <Prompt
          title={t('signIn.keepTitle')}
          message={t('errors:deletion_pending')}
          actions={[{ label: t('signIn.keep'), onPress: keepAccount }]}
          onClose={dismissProblem}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: GUTTER, gap: GAP },
  // With `alignSelf`, Yoga would grow the chip to the height of the screen.
  language: { alignItems: 'flex-end' },
});
