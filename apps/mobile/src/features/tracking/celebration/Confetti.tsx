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
    fall: 260 + (index % 7) * 40,
    turn: (index % 2 ? 1 : -1) * (120 + index * 6),
    backgroundColor: COLOURS[index % COLOURS.length],
  };
});

/** Bursts from behind the card and flutters down. */
export const Confetti = memo(function Confetti({
  elapsed,
}: {
  elapsed: Animated.Value;
}): ReactElement {
  const flight = keyframes(elapsed, { 200: 0, 700: 1, 4000: 2 });
  const through = <Value extends number | string>(...outputRange: Value[]) =>
    flight.interpolate({ inputRange: [0, 1, 2], outputRange });
  const opacity = keyframes(elapsed, { 200: 0, 300: 1, 2600: 1, 3600: 0 });

  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {PIECES.map(({ id, x, y, fall, turn, backgroundColor }) => {
        const transform = [
          { translateX: through(0, x, 1.2 * x) },
          { translateY: through(0, y, y + fall) },
          { rotate: through('0deg', `${turn}deg`, `${3 * turn}deg`) },
        ];
        return (
          <Animated.View key={id} style={[styles.piece, { backgroundColor, opacity, transform }]} />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 100, left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
