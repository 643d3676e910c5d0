import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { GUTTER, RADIUS, usePalette } from './theme';

interface Props extends ViewProps {
  title?: string;
  /** Opposite the title: a caption, or a control. */
  aside?: ReactNode;
  /** Without padding, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ title, aside, flush, style, children, ...props }: Props): ReactElement {
  const backgroundColor = usePalette().surface;
  return (
    <View
      role={title ? 'group' : undefined}
      aria-label={title}
      style={[styles.card, !flush && styles.padded, { backgroundColor }, style]}
      {...props}
    >
      {title !== undefined && (
        <View style={[layout.spread, flush && styles.padded]}>
          <Text variant="heading" role="heading" style={layout.shrink}>
            {title}
          </Text>
          {typeof aside === 'string' ? (
            <Text variant="caption" style={layout.shrink}>
              {aside}
            </Text>
          ) : (
            aside
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  padded: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8 },
});
