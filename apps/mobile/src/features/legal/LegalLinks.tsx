import type { LegalPage } from '@fmp/contract/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/languages';
import { useServices } from '../../ports/services';
import { layout } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toasts';

/** Opens the server's terms and privacy pages in the browser. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation(['legal', 'common']);
  const { apiUrl } = useServices();
  const locale = useLocale();
  const toast = useToast();

  function open(page: LegalPage): void {
    Linking.openURL(`${apiUrl}/${page}?lang=${locale}`).catch(() => toast(t('common:loadFailed')));
  }

  return (
    <View style={[layout.spread, styles.links]}>
      {(['terms', 'privacy'] as const).map((page) => (
        <Tap
          key={page}
          role="link"
          onPress={() => open(page)}
          style={[layout.centred, layout.shrink]}
        >
          <Text variant="label" tone="primary" align="center">
            {t(page)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly' } });
