import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import { styled } from 'styled-components/native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../../theme/motion';
import type { ColorToken } from '../../../theme/theme';

interface Props {
  tone: ColorToken;
}

const CYCLE_MS = 1100;
const BEATS = [0, 0.25, 0.5, 0.75, 1];
/** Each bar's height on each beat. */
const DANCES = [
  [0.45, 0.9, 0.3, 0.7, 0.45],
  [1, 0.4, 0.85, 0.5, 1],
  [0.65, 1, 0.45, 0.95, 0.65],
  [0.35, 0.55, 0.9, 0.3, 0.35],
];

/** The sign that a sound is playing. */
export function DancingBars({ tone }: Props): ReactElement {
  const [cycle] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (reducedMotion) return undefined;
    const dance = Animated.loop(
      Animated.timing(cycle, {
        toValue: 1,
        duration: CYCLE_MS,
        easing: Easing.linear,
        useNativeDriver: NATIVE_DRIVER,
      }),
    );
    dance.start();
    return () => dance.stop();
  }, [cycle, reducedMotion]);

  return (
    <Bars>
      {DANCES.map((outputRange, index) => (
        <Bar
          key={index}
          $tone={tone}
          style={{ transform: [{ scaleY: cycle.interpolate({ inputRange: BEATS, outputRange }) }] }}
        />
      ))}
    </Bars>
  );
}

const Bars = styled.View`
  flex-direction: row;
  gap: 3px;
`;

const Bar = styled(Animated.View)<{ $tone: ColorToken }>`
  width: 3px;
  height: 20px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;
