import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from './layout';
import { IconButton } from './Tap';
import { Text } from './Text';
import { GUTTER, usePalette } from './theme';

/** The header does not scroll, so it must leave room for the content. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, actions, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const borderColor = usePalette().hairline;
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);

  return (
    <SafeAreaView role="main" style={layout.fill}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.header, isFirst && styles.firstHeader]}>
          {!isFirst && (
            <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
          )}
          <View style={[styles.title, isFirst ? layout.growInWrap : layout.fill]}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
        <View style={layout.fill}>{children}</View>
        {footer ? <View style={[styles.footer, { borderColor }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 6 },
  // The root screen has four actions. They move above the title when large text leaves no room.
  firstHeader: {
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: GUTTER - 4,
  },
  title: { paddingLeft: 4, paddingVertical: 8 },
  actions: { flexDirection: 'row' },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 12,
    gap: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
