import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DURATION } from '../../theme/motion';
import type { GliderProps } from './Glider';
import { styleOfPose } from './pose';
import { transitionOf } from './transition';

export function Glider({
  to,
  duration = DURATION.normal,
  style,
  ...viewProps
}: GliderProps): ReactElement {
  const transition = transitionOf(useReducedMotion() ? 0 : duration);
  return <View {...viewProps} style={[style, transition, styleOfPose(to)]} />;
}
