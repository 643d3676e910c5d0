import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export function Footnote({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="caption" style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}
