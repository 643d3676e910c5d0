import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useStackedLayout } from '../../ui/use-stacked-layout';

interface Props {
  icon: IconName;
  label: string;
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One of the buttons under a match's score. */
export function MatchAction({ icon, label, isOn, ...tap }: Props): ReactElement {
  const tone = isOn ? 'primary' : 'text';
  const minWidth = useStackedLayout() ? '50%' : '22%';
  return (
    <Tap {...tap} style={[layout.centred, styles.action, { minWidth }]}>
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="caption" tone={tone} align="center">
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, gap: 2, padding: 2 },
});
