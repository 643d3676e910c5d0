import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { glyph } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Toasts } from '../ui/Toasts';
import { COLUMN_WIDTH, darkTheme, lightTheme } from '../ui/theme';

const PAPER_SETTINGS = { icon: glyph };

/** The system's light or dark theme, around a column that stays centred in a wide window. */
export function Look({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <View style={[layout.fill, { backgroundColor: theme.colors.background }]}>
          <View style={styles.column}>
            <Toasts>{children}</Toasts>
          </View>
        </View>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
