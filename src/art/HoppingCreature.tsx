import { useCallback, useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../theme/motion';
import { CreatureArt } from './CreatureArt';

const HOP_MS = 900;
/** Rest, crouch, leap, land, bounce, land, rest. */
const BEATS = [0, 0.3, 0.42, 0.5, 0.68, 0.8, 0.9, 1];

/** A creature that hops when it appears, and again whenever it is touched. */
export function HoppingCreature(props: ComponentProps<typeof CreatureArt>): ReactElement {
  const [hop] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();

  const startHop = useCallback(() => {
    hop.setValue(0);
    if (reducedMotion) return;
    Animated.timing(hop, {
      toValue: 1,
      duration: HOP_MS,
      easing: Easing.linear,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [hop, reducedMotion]);
  useEffect(startHop, [startHop]);

  const along = (outputRange: number[]) => hop.interpolate({ inputRange: BEATS, outputRange });
  const heights = [0, 0, 0.09, 0.11, 0, 0.03, 0, 0].map((share) => -share * props.size);
  const transform = [
    { translateY: along(heights) },
    { scaleY: along([1, 0.92, 1.05, 1.02, 0.93, 1.02, 0.98, 1]) },
  ];

  return (
    <Animated.View onTouchEnd={startHop} style={{ transform, transformOrigin: 'bottom' }}>
      <CreatureArt {...props} />
    </Animated.View>
  );
}
