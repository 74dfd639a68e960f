import { useRef, useState, type RefObject } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type HostInstance,
  type ViewProps,
} from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DURATION } from '../../theme/motion';
import { EASING, glide } from '../motion/glide';
import { followDrag, isSwipe, startDrag, swipeDeletes, type Drag } from './drag';

interface SwipeAway {
  handlers: ViewProps;
  phase: 'resting' | 'swiping' | 'closing';
  shift: Animated.Value;
  /** The row's height while its place closes up. */
  height: Animated.Value;
}

/** Built on React Native's own responders, so that a list can show before any gesture library loads. */
export function useSwipeAway(
  row: RefObject<HostInstance | null>,
  onGone: () => void,
  onSwiping?: (swiping: boolean) => void,
): SwipeAway {
  const [phase, setPhase] = useState<SwipeAway['phase']>('resting');
  const [shift] = useState(() => new Animated.Value(0));
  const [height] = useState(() => new Animated.Value(0));
  const size = useRef({ width: 0, height: 0 });
  const drag = useRef<Drag | null>(null);
  const duration = useReducedMotion() ? 0 : DURATION.quick;

  const follow = ({ nativeEvent }: GestureResponderEvent): Drag =>
    (drag.current = followDrag(drag.current ?? startDrag(nativeEvent), nativeEvent));

  const comeBack = (): void =>
    glide(shift, 0, 2 * duration).start(({ finished }) => finished && setPhase('resting'));

  const leave = (): void =>
    glide(shift, -size.current.width, duration).start(() => {
      height.setValue(size.current.height);
      setPhase('closing');
      const closing = { toValue: 0, duration, easing: EASING, useNativeDriver: false };
      Animated.timing(height, closing).start(() => onGone());
    });

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture: ({ nativeEvent }) => {
      drag.current = startDrag(nativeEvent);
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => phase === 'resting' && isSwipe(follow(event)),
    onResponderGrant: () => {
      // Only now, since a list that measured each of its rows would do so all through a scroll.
      row.current?.measure((_x, _y, width, height) => (size.current = { width, height }));
      setPhase('swiping');
      onSwiping?.(true);
      // On Android this keeps the list from taking the touch back.
      return true;
    },
    onResponderMove: (event) => shift.setValue(Math.min(0, follow(event).dx)),
    onResponderTerminationRequest: () => false,
    onResponderRelease: (event) => {
      onSwiping?.(false);
      if (swipeDeletes(follow(event), size.current.width)) leave();
      else comeBack();
    },
    onResponderTerminate: () => {
      onSwiping?.(false);
      comeBack();
    },
  };

  return { handlers, phase, shift, height };
}
