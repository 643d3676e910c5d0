import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../../ui/theme';
import type { ScoreChange } from '../score-changes';
import { Confetti } from './Confetti';
import { keyframes, SHOWN_MS } from './keyframes';
import { ScoreCard } from './ScoreCard';

interface Props {
  change: ScoreChange;
  onOpen: () => void;
  onDone: () => void;
}

/** A card that drops in and leaves by itself. The screen under it stays in use. */
export function Celebration({ change, onOpen, onDone }: Props): ReactElement {
  const [elapsed] = useState(() => new Animated.Value(0));
  const [isMoving, setMoving] = useState(false);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    const play = Animated.timing(elapsed, {
      toValue: SHOWN_MS,
      duration: SHOWN_MS,
      easing: (progress) => progress,
      useNativeDriver: true,
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      setMoving(!isReduced);
      // Half-way through, everything has arrived and stands still.
      if (isReduced) elapsed.setValue(SHOWN_MS / 2);
      else play.start();
    });
    const timer = setTimeout(() => finish(), SHOWN_MS);
    return () => {
      clearTimeout(timer);
      play.stop();
    };
  }, [elapsed]);

  function open(): void {
    onDone();
    onOpen();
  }

  const paddingTop = useSafeAreaInsets().top + GAP;
  const translateY = keyframes(elapsed, {
    0: -400,
    300: 12,
    450: 0,
    [SHOWN_MS - 400]: 0,
    [SHOWN_MS]: -400,
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop }]}>
      {isMoving && change.kind === 'goal' && <Confetti elapsed={elapsed} />}
      <Animated.View style={{ transform: [{ translateY }] }}>
        <ScoreCard change={change} elapsed={elapsed} onOpen={open} onClose={onDone} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: GAP, overflow: 'hidden', pointerEvents: 'box-none' },
});
