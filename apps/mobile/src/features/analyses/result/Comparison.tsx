import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export interface ComparedRow {
  label: string;
  /** Whole percents. */
  stat: number;
  odds: number;
}

/** Both engines side by side, with the difference between the figures shown. */
export function Comparison({ rows }: { rows: ComparedRow[] }): ReactElement {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const column = { width: 48 * Math.min(useWindowDimensions().fontScale, 1.6) };

  return (
    <>
      <View aria-hidden style={styles.figures}>
        {(['stat', 'odds', 'difference'] as const).map((heading) => (
          <Text
            key={heading}
            variant="caption"
            align="right"
            maxFontSizeMultiplier={1.6}
            style={column}
          >
            {t(`compare.${heading}`)}
          </Text>
        ))}
      </View>
      {rows.map(({ label, stat, odds }) => {
        const figures = {
          stat: format.percent(stat / 100),
          odds: format.percent(odds / 100),
          difference: format.signed(stat - odds),
        };
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={t('compare.spoken', { label, ...figures })}
            style={layout.spread}
          >
            <Text style={layout.shrink}>{label}</Text>
            <View style={styles.figures}>
              {Object.entries(figures).map(([name, figure]) => (
                <Text
                  key={name}
                  variant="strong"
                  tone={name === 'difference' ? 'muted' : 'text'}
                  align="right"
                  maxFontSizeMultiplier={1.6}
                  style={column}
                >
                  {figure}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexGrow: 1, justifyContent: 'flex-end', gap: 4 },
});
