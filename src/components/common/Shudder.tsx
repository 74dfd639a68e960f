import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { DURATION } from '../../theme/motion';
import { Flourish } from '../motion/Flourish';
import type { Routine } from '../motion/routine';

interface Props extends ViewProps {
  /** A count of mistakes. Each new one shakes the children. */
  trigger: number;
}

const SHUDDER: Routine = {
  frames: { translateX: [0, -4, 4, -4, 4, 0] },
  beats: [0, 0.125, 0.375, 0.625, 0.875, 1],
  duration: DURATION.normal,
};

export function Shudder({ trigger, ...viewProps }: Props): ReactElement {
  const [atFirst] = useState(trigger);
  return <Flourish routine={SHUDDER} cue={trigger - atFirst} {...viewProps} />;
}
