import type { Info } from '@fmp/contract/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { LabelledValue } from '../../ui/LabelledValue';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GAP, GUTTER, usePalette } from '../../ui/theme';

export function StadiumCard({ info: { stadium, neutral, home } }: { info: Info }): ReactElement {
  const { t } = useTranslation('info');
  const format = useFormat();
  const borderColor = usePalette().hairline;
  if (!stadium) {
    const hint = t(neutral ? 'stadium.neutral' : 'notCovered');
    return <EmptyState icon="stadium-outline" title={t('stadium.empty')} hint={hint} />;
  }

  const facts = [
    ['club', home.name],
    ['capacity', stadium.capacity && format.number(stadium.capacity)],
    ['surface', stadium.surface && t(`stadium.${stadium.surface}`)],
    ['city', stadium.city],
    ['address', stadium.address],
  ] as const;
  return (
    <Card flush>
      <View style={[layout.centred, styles.top]}>
        <Icon name="stadium-outline" size={48} tone="primary" />
        <Text variant="title" role="heading" align="center">
          {stadium.name}
        </Text>
      </View>
      {facts.map(([name, value]) =>
        value ? (
          <LabelledValue
            key={name}
            label={t(`stadium.${name}`)}
            value={value}
            style={[styles.fact, { borderColor }]}
          />
        ) : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: 8, padding: 20 },
  fact: { paddingHorizontal: GUTTER, paddingVertical: GAP, borderTopWidth: 1 },
});
