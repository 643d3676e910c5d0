import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  label: string;
  value: string;
}

export function LabelledValue({ label, value, style }: Props): ReactElement {
  return (
    <View accessible style={[layout.spread, style]}>
      <Text tone="muted" style={layout.shrink}>
        {label}
      </Text>
      <Text variant="strong" style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}
