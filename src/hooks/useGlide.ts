import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { DURATION, glide } from '../theme/motion';
import { useReducedMotion } from './useReducedMotion';

/** An animated value that starts at `target` and follows it. */
export function useGlide(target: number, duration: number = DURATION.normal): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const headedFor = useRef(target);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (headedFor.current === target) return;
    headedFor.current = target;
    glide(value, target, reducedMotion ? 0 : duration).start();
  }, [value, target, duration, reducedMotion]);

  return value;
}
