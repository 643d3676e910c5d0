import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from './layout';
import { IconButton } from './Tap';
import { Text } from './Text';
import { GUTTER } from './theme';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, actions, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <SafeAreaView role="main" style={layout.fill}>
        <View style={[styles.header, isFirst && styles.firstHeader]}>
          {!isFirst && (
            <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
          )}
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        <View style={layout.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 6 },
  firstHeader: { paddingLeft: GUTTER - 4 },
  title: { flex: 1, padding: 4 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12, gap: 8 },
});
