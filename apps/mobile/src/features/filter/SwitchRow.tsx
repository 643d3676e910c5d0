import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { layout } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The label can be pressed too, while a screen reader meets only the switch. */
export function SwitchRow({ label, value, onChange }: Props): ReactElement {
  return (
    <View style={layout.row}>
      <Tap
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[layout.row, layout.fill]}
      >
        <Text variant="strong" style={layout.shrink}>
          {label}
        </Text>
      </Tap>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}
