import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { CURVE, DISABLED_OPACITY, DURATION, PRESSED } from '../../theme/motion';
import { styleOncePer } from '../../theme/styleOncePer';
import type { TappableProps } from './Tappable';

const feedbackOf = styleOncePer((pressed: boolean, fades: boolean, disabled: boolean) => ({
  transitionProperty: 'transform, opacity',
  transitionDuration: `${DURATION.quick}ms`,
  transitionTimingFunction: `cubic-bezier(${CURVE.join()})`,
  ...(pressed && (fades ? { opacity: PRESSED.opacity } : { transform: `scale(${PRESSED.scale})` })),
  ...(disabled && { opacity: DISABLED_OPACITY }),
}));

/** A browser has no native driver, so a CSS transition spares React a render for every frame. */
export function Tappable({
  role = 'button',
  style,
  ...pressableProps
}: TappableProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const disabled = Boolean(pressableProps.disabled);
  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' ? undefined : clickOnSpace}
      {...pressableProps}
      style={({ pressed }) => [style, feedbackOf(pressed, reducedMotion, disabled)]}
    />
  );
}

/** The space bar presses only buttons, though switches and radios should take it too. */
const clickOnSpace: ViewProps['onKeyDown'] = (event) => {
  if (event.nativeEvent.key !== ' ' || !(event.target instanceof HTMLElement)) return;
  event.preventDefault();
  event.target.click();
};
