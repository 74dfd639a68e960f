import { useEffect, useLayoutEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DURATION } from '../../theme/motion';
import { glide } from '../motion/glide';
import { lendFocus } from './focus';

interface Presence<Props> {
  /** The props as they last were while open; null once it has left the screen. */
  shown: Props | null;
  /** From 0, off the screen, to 1. */
  arrival: Animated.Value;
}

/** Keeps a sheet or panel on screen, with its last content, for as long as it takes to leave. */
export function usePresence<Props extends { open: boolean }>(props: Props): Presence<Props> {
  const { open } = props;
  const [shown, setShown] = useState<Props | null>(null);
  const [arrival] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();
  if (open && shown !== props) setShown(props);
  const present = shown !== null;

  useLayoutEffect(() => (open ? lendFocus() : undefined), [open]);

  useEffect(() => {
    if (!present) return undefined;
    const duration = open ? DURATION.slow : DURATION.normal;
    let superseded = false;
    glide(arrival, open ? 1 : 0, reducedMotion ? 0 : duration).start(() => {
      if (!open && !superseded) setShown(null);
    });
    return () => {
      superseded = true;
    };
  }, [arrival, open, present, reducedMotion]);

  return { shown, arrival };
}
