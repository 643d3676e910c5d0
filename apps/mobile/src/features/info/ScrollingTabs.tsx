import { type ComponentRef, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import type { ChoiceProps } from '../../ui/Segments';
import { COLUMN_WIDTH, GUTTER } from '../../ui/theme';

/** More tabs than fit across a phone. The selected tab scrolls to the centre. */
export function ScrollingTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const centreOffsets = useRef(new Map<Value, number>());
  const windowWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH);

  function selectTab(next: Value): void {
    onChange(next);
    const centreOffset = centreOffsets.current.get(next) ?? 0;
    scroller.current?.scrollTo({ x: Math.max(0, centreOffset - windowWidth / 2) });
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
          style={{ maxWidth: windowWidth - 2 * GUTTER }}
          onLayout={({ nativeEvent }) => {
            const { x, width } = nativeEvent.layout;
            centreOffsets.current.set(option.value, x + width / 2);
          }}
        >
          <Chip
            role="tab"
            aria-selected={option.value === value}
            highlighted={option.value === value}
            label={option.label}
            onPress={() => selectTab(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 } });
