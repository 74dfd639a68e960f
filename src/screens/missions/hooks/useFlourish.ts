import { useLayoutEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../../theme/motion';

/** Runs evenly from 0 to 1 for each new, truthy cue, and rests at 1. Reduced motion only rests. */
export function useFlourish(cue: unknown, duration: number): Animated.Value {
  const reducedMotion = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(cue && !reducedMotion ? 0 : 1));

  useLayoutEffect(() => {
    if (!cue || reducedMotion) return;
    phase.setValue(0);
    Animated.timing(phase, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [cue, duration, phase, reducedMotion]);

  return phase;
}

/** Spreads values evenly over a flourish. */
export const keyframes = (
  phase: Animated.Value,
  outputRange: number[],
): Animated.AnimatedInterpolation<number> =>
  phase.interpolate({
    inputRange: outputRange.map((_, index) => index / (outputRange.length - 1)),
    outputRange,
  });
