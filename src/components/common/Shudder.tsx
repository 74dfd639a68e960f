import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DURATION, NATIVE_DRIVER } from '../../theme/motion';

interface Props extends ViewProps {
  /** Any change of it shakes the children, so a count of mistakes will do. */
  trigger: number;
}

const SWINGS = {
  inputRange: [0, 0.125, 0.375, 0.625, 0.875, 1],
  outputRange: [0, -4, 4, -4, 4, 0],
};

export function Shudder({ trigger, style, ...viewProps }: Props): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const [translateX] = useState(() => phase.interpolate(SWINGS));
  const shakenFor = useRef(trigger);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (shakenFor.current === trigger) return;
    shakenFor.current = trigger;
    if (reducedMotion) return;
    phase.setValue(0);
    Animated.timing(phase, {
      toValue: 1,
      duration: DURATION.normal,
      easing: Easing.linear,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [trigger, phase, reducedMotion]);

  return <Animated.View {...viewProps} style={[style, { transform: [{ translateX }] }]} />;
}
