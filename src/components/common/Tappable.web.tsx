import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DISABLED_OPACITY, DURATION, PRESSED } from '../../theme/motion';
import { styleOncePer } from '../../theme/styleOncePer';
import { transitionOf } from '../motion/transition';
import type { TappableProps } from './Tappable';

const feedbackOf = styleOncePer((pressed: boolean, fades: boolean, disabled: boolean) => ({
  ...(pressed && (fades ? { opacity: PRESSED.opacity } : { transform: `scale(${PRESSED.scale})` })),
  ...(disabled && { opacity: DISABLED_OPACITY }),
}));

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
      style={({ pressed }) => [
        style,
        transitionOf(DURATION.quick),
        feedbackOf(pressed, reducedMotion, disabled),
      ]}
    />
  );
}

/** The space bar presses only buttons, though switches and radios should take it too. */
const clickOnSpace: ViewProps['onKeyDown'] = (event) => {
  if (event.nativeEvent.key !== ' ' || !(event.target instanceof HTMLElement)) return;
  event.preventDefault();
  event.target.click();
};
