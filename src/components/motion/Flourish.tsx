import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { EASING } from './glide';
import { mapPose, styleOfPose } from './pose';
import { beatsOf, restingBeat, type Routine } from './routine';

export interface FlourishProps extends ViewProps {
  routine: Routine;
  /** Each new, truthy cue plays the routine. Without one it plays when the view appears. */
  cue?: object | number | boolean | null;
}

/** A view that plays a routine. With reduced motion it only rests. */
export function Flourish({
  routine,
  cue = true,
  style,
  ...viewProps
}: FlourishProps): ReactElement {
  const { duration, eased, loops } = routine;
  const plays = !useReducedMotion() && cue;
  const [beat] = useState(() => new Animated.Value(plays ? 0 : restingBeat(routine)));

  useLayoutEffect(() => {
    if (!plays) return undefined;
    const easing = eased ? EASING : Easing.linear;
    const once = Animated.timing(beat, { toValue: 1, duration, easing, useNativeDriver: true });
    const animation = loops ? Animated.loop(once) : once;
    beat.setValue(0);
    animation.start();
    // One that plays once is left to finish, since a stopped one stays wherever it had got to.
    return loops ? animation.stop : undefined;
  }, [plays, beat, duration, eased, loops]);

  const posed = useMemo(
    () =>
      styleOfPose(
        mapPose(routine.frames, (outputRange) =>
          beat.interpolate({ inputRange: beatsOf(routine, outputRange), outputRange }),
        ),
      ),
    [beat, routine],
  );

  return <Animated.View {...viewProps} style={[style, posed]} />;
}
