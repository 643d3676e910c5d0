import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { layout } from './layout';
import { usePalette } from './theme';

const LINE_WIDTHS = ['45%', '80%', '65%'] as const;

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().hairline;
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={layout.stack}>
      {[0, 1, 2].map((card) => (
        <Card key={card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { height: 14, marginVertical: 6, borderRadius: 7 } });
