import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { GAP, GUTTER } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={40} tone="draw" />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="muted" align="center">
          {hint}
        </Text>
      )}
      {action && <Button kind="tonal" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 40 },
});
