import type { FormResult } from '@fmp/contract/league-facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';

const LOOKS = {
  win: { letter: 'won', tone: 'win' },
  draw: { letter: 'drawn', tone: 'drawn' },
  loss: { letter: 'lost', tone: 'loss' },
} as const;

/** W, D or L on its colour. Whatever holds it says the result in full. */
export function ResultBadge({ result }: { result: FormResult }): ReactElement {
  const { t } = useTranslation('leagues');
  const { letter, tone } = LOOKS[result];
  const backgroundColor = usePalette()[tone];
  return (
    <View aria-hidden style={[layout.centred, styles.badge, { backgroundColor }]}>
      <Text variant="label" tone="surface">
        {t(`short.${letter}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, minHeight: 20, paddingHorizontal: 2, borderRadius: 6 },
});
