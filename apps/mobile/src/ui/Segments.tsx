import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { TOUCH, usePalette } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Paper's own segments cut long words short, and say "checked" on a role that has no such state. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { surface, hairline, primaryContainer } = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: surface, borderColor: hairline }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'primary' : 'text';
        return (
          <TouchableRipple
            key={option.value}
            role="tab"
            aria-selected={selected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && { backgroundColor: primaryContainer }]}
          >
            <View style={[layout.row, styles.content]}>
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text variant="strong" tone={tone} style={layout.shrink}>
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments take the width of their words, and wrap when large text leaves no room.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: TOUCH / 2 + 1,
    overflow: 'hidden',
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH, justifyContent: 'center' },
  content: { justifyContent: 'center', gap: 4, paddingHorizontal: 6 },
});
