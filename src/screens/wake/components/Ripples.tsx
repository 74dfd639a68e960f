import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import { styled } from 'styled-components/native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../../theme/motion';

interface Props {
  size: number;
}

const RIPPLE_MS = 2400;

/** Each ripple travels to where the next began, so that the loop has no seam. */
const RIPPLES = [
  { scale: [1, 1.22], opacity: [0.4, 0.2] },
  { scale: [1.22, 1.44], opacity: [0.2, 0.08] },
  { scale: [1.44, 1.66], opacity: [0.08, 0] },
];

export function Ripples({ size }: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (reducedMotion) return undefined;
    const timing = { duration: RIPPLE_MS, easing: Easing.linear, useNativeDriver: NATIVE_DRIVER };
    const ripple = Animated.loop(Animated.timing(phase, { toValue: 1, ...timing }));
    ripple.start();
    return () => ripple.stop();
  }, [phase, reducedMotion]);

  const along = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    phase.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <>
      {RIPPLES.map(({ scale, opacity }) => (
        <Circle
          key={scale[0]}
          $size={size}
          style={{ opacity: along(opacity), transform: [{ scale: along(scale) }] }}
        />
      ))}
    </>
  );
}

const Circle = styled(Animated.View)<{ $size: number }>`
  position: absolute;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.control};
  pointer-events: none;
`;
