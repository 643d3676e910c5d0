import { type Animated, Easing } from 'react-native';

export const SHOWN_MS = 6000;

/** A value that eases through the given ones, each at its time in milliseconds. */
export function keyframes<Value extends number | string>(
  elapsed: Animated.Value,
  frames: Record<number, Value>,
): Animated.AnimatedInterpolation<Value> {
  return elapsed.interpolate({
    inputRange: Object.keys(frames).map(Number),
    outputRange: Object.values(frames),
    easing: Easing.bezier(0.45, 0, 0.55, 1),
    extrapolate: 'clamp',
  });
}
