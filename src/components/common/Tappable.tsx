import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DURATION, glide } from '../../theme/motion';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: ViewProps['style'];
  children?: ReactNode;
}

const PRESSED_SCALE = 0.96;
const DISABLED_OPACITY = 0.45;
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
    const outputRange = [0.6 * opacity, opacity];
    return { opacity: scale.interpolate({ inputRange: [PRESSED_SCALE, 1], outputRange }) };
  }, [reducedMotion, scale, opacity]);

  return (
    <AnimatedPressable
      role={role}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? clickOnSpace : undefined}
      {...pressableProps}
      style={[style, feedback]}
      onPressIn={(event) => {
        glide(scale, PRESSED_SCALE, DURATION.quick).start();
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        glide(scale, 1, DURATION.quick).start();
        onPressOut?.(event);
      }}
    />
  );
}

/** In a browser the space bar presses only buttons, though switches and radios should take it too. */
const clickOnSpace: ViewProps['onKeyDown'] = (event) => {
  if (event.nativeEvent.key !== ' ' || !(event.target instanceof HTMLElement)) return;
  event.preventDefault();
  event.target.click();
};
