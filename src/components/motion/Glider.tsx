import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DURATION } from '../../theme/motion';
import { glide } from './glide';
import { mapPose, styleOfPose, type Pose } from './pose';

export interface GliderProps extends ViewProps {
  /** Its values may change, and its names may not. */
  to: Pose;
  duration?: number;
}

/** A view that starts in a pose, and glides to each new one. */
export function Glider({
  to,
  duration = DURATION.normal,
  style,
  ...viewProps
}: GliderProps): ReactElement {
  const [values] = useState(() => mapPose(to, (value) => new Animated.Value(value)));
  const headedFor = useRef(to);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    for (const name of Object.keys(to) as (keyof Pose)[]) {
      const [value, target] = [values[name], to[name]];
      if (!value || target === undefined || target === headedFor.current[name]) continue;
      glide(value, target, reducedMotion ? 0 : duration).start();
    }
    headedFor.current = to;
  });

  return <Animated.View {...viewProps} style={[style, styleOfPose(values)]} />;
}
