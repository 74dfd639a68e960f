import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DISABLED_OPACITY, DURATION, PRESSED } from '../../theme/motion';
import { glide } from '../motion/glide';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: ViewProps['style'];
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function Tappable({
  role = 'button',
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TappableProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const reducedMotion = useReducedMotion();
  const opacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const feedback = useMemo(() => {
    if (!reducedMotion) return { transform: [{ scale }], ...(opacity < 1 && { opacity }) };
    // Once an opacity has been animated, iOS ignores a plain one.
    const outputRange = [PRESSED.opacity * opacity, opacity];
    return { opacity: scale.interpolate({ inputRange: [PRESSED.scale, 1], outputRange }) };
  }, [reducedMotion, scale, opacity]);

  return (
    <AnimatedPressable
      role={role}
      {...pressableProps}
      style={[style, feedback]}
      onPressIn={(event) => {
        glide(scale, PRESSED.scale, DURATION.quick).start();
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        glide(scale, 1, DURATION.quick).start();
        onPressOut?.(event);
      }}
    />
  );
}
