import { type ComponentRef, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import type { ChoiceProps } from '../../ui/Segments';

/** How much of the tab before the chosen one stays in sight. */
const PEEK = 64;

/** More tabs than fit across a phone. Choosing one brings those after it into view. */
export function ScrollingTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const starts = useRef(new Map<Value, number>());

  function choose(next: Value): void {
    onChange(next);
    scroller.current?.scrollTo({ x: Math.max(0, (starts.current.get(next) ?? 0) - PEEK) });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={layout.toolbar}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent }) => starts.current.set(option.value, nativeEvent.layout.x)}
        >
          <Chip
            role="tab"
            aria-selected={option.value === value}
            highlighted={option.value === value}
            label={option.label}
            onPress={() => choose(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 } });
