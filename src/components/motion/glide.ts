import { Animated, Easing } from 'react-native';
import { CURVE, DURATION, NATIVE_DRIVER } from '../../theme/motion';

export const EASING = Easing.bezier(...CURVE);

export const glide = (
  value: Animated.Value,
  toValue: number,
  duration: number = DURATION.normal,
): Animated.CompositeAnimation =>
  Animated.timing(value, { toValue, duration, easing: EASING, useNativeDriver: NATIVE_DRIVER });
