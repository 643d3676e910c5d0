import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { keyframes } from './keyframes';

const COLOURS = ['#F2C218', '#2FBF86', '#4C8DF6', '#E265C9', '#FF6B5E'];
const GOLDEN_ANGLE = 2.39996;
const COUNT = 60;

/** Spread like a sunflower's seeds, which looks random and leaves no bare patch. */
const PIECES = Array.from({ length: COUNT }, (_, index) => {
  const reach = 220 * Math.sqrt((index + 1) / COUNT);
  return {
    id: index,
    x: reach * Math.cos(index * GOLDEN_ANGLE),
    y: 170 + 0.8 * reach * Math.sin(index * GOLDEN_ANGLE),
    turn: `${(index % 2 ? 1 : -1) * (360 + index * 17)}deg`,
    goneAt: 2800 + (index % 7) * 200,
    backgroundColor: COLOURS[index % COLOURS.length],
  };
});

/** Bursts from behind the card and flutters down. */
export const Confetti = memo(function Confetti({
  elapsed,
}: {
  elapsed: Animated.Value;
}): ReactElement {
  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {PIECES.map(({ id, x, y, turn, goneAt, backgroundColor }) => (
        <Animated.View
          key={id}
          style={[
            styles.piece,
            {
              backgroundColor,
              opacity: keyframes(elapsed, { 200: 0, 300: 1, [goneAt - 700]: 1, [goneAt]: 0 }),
              transform: [
                { translateX: keyframes(elapsed, { 200: 0, 700: x, [goneAt]: x * 1.2 }) },
                { translateY: keyframes(elapsed, { 200: 0, 700: y, [goneAt + 800]: y + 460 }) },
                { rotate: keyframes(elapsed, { 0: '0deg', [goneAt]: turn }) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 100, left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
