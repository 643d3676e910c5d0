import type { ResultChances } from '@fmp/contract/estimates';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/format';
import { ShareBars } from './chart/ShareBars';
import { layout } from './layout';
import { Text } from './Text';
import { useNarrowLayout, useStackedLayout } from './use-stacked-layout';

const TONES = ['home', 'draw', 'away'] as const;
const ALIGNMENT = [undefined, 'center', 'right'] as const;

interface Props {
  chances: ResultChances;
  home: string;
  away: string;
}

/** Home, draw and away as three large figures over one bar. */
export function ResultSplit({ chances, home, away }: Props): ReactElement {
  const { t } = useTranslation();
  const percents = useFormat().percents(chances);
  const isStacked = useStackedLayout();
  const isNarrow = useNarrowLayout();
  const names = [home, t('draw'), away];
  const bars = useMemo(() => [chances], [chances]);

  return (
    <>
      <View style={!isStacked && styles.columns}>
        {TONES.map((tone, index) => {
          const align = isStacked ? undefined : ALIGNMENT[index];
          const isFlexible = !isStacked && tone !== 'draw';
          return (
            <View key={tone} accessible style={isFlexible && layout.fill}>
              <Text
                variant="display"
                tone={tone === 'draw' ? 'muted' : tone}
                align={align}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isNarrow && !isStacked && styles.smallFigure}
              >
                {percents[index]}
              </Text>
              <Text variant="caption" align={align}>
                {names[index]}
              </Text>
            </View>
          );
        })}
      </View>
      <ShareBars
        bars={bars}
        tones={TONES}
        height={18}
        thickness={16}
        summary={names.map((name, index) => `${name} ${percents[index]}`).join(', ')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  smallFigure: { fontSize: 26 },
});
