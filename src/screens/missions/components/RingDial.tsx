import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { EASING } from '../../../components/motion/glide';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { DURATION } from '../../../theme/motion';

interface Props {
  /** From 0 to 1. */
  share: number;
}

const RADIUS = 46;
const THICKNESS = 6.5;
const TICK_RADIUS = 39;
const TURN = 2 * Math.PI;

/** SVG attributes are out of the native driver's reach, so the number is eased in state. */
function useEased(target: number): number {
  const [value] = useState(() => new Animated.Value(target));
  const [eased, setEased] = useState(target);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (reducedMotion || target === 0) return undefined;
    const listener = value.addListener((frame) => setEased(frame.value));
    Animated.timing(value, {
      toValue: target,
      duration: DURATION.slow,
      easing: EASING,
      useNativeDriver: false,
    }).start();
    return () => {
      value.removeListener(listener);
      value.stopAnimation();
    };
  }, [reducedMotion, target, value]);

  return reducedMotion ? target : eased;
}

/** As large a circle as fits its parent. */
export function RingDial({ share }: Props): ReactElement {
  const { colors } = useTheme();
  const angle = useEased(share) * TURN;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-51 -51 102 102">
        <Circle r={RADIUS} fill={colors.field} stroke={colors.well} strokeWidth={THICKNESS} />
        <Circle
          r={TICK_RADIUS}
          fill="none"
          stroke={colors.outline}
          strokeOpacity={0.55}
          strokeWidth={1.4}
          strokeDasharray={[0.4, (TURN * TICK_RADIUS) / 60 - 0.4]}
        />
        <Circle
          r={RADIUS}
          fill="none"
          stroke={colors.control}
          strokeWidth={THICKNESS}
          strokeLinecap="round"
          strokeDasharray={[angle * RADIUS, TURN * RADIUS]}
          transform="rotate(-90)"
        />
        <Circle
          cx={RADIUS * Math.sin(angle)}
          cy={-RADIUS * Math.cos(angle)}
          r={3.6}
          fill={colors.text}
          stroke={colors.control}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
