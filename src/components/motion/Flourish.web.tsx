import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { CSS_CURVE } from '../../theme/motion';
import type { FlourishProps } from './Flourish';
import { mapPose, styleOfPose, type Pose } from './pose';
import { beatsOf, restingBeat, valueAt, type Routine } from './routine';

const poseAt = (routine: Routine, beat: number): Pose =>
  mapPose(routine.frames, (values) => valueAt(routine, values, beat));

/** All transforms are one CSS property, so each keyframe holds every one of them. */
function keyframesOf(routine: Routine): Keyframe[] {
  const beats = Object.values(routine.frames).flatMap((values) => beatsOf(routine, values));
  return [...new Set(beats)]
    .sort((a, b) => a - b)
    .map((offset) => {
      const { opacity, ...moves } = poseAt(routine, offset);
      const transform = Object.entries(moves)
        .map(([name, value]) => `${name}(${value}${name.startsWith('translate') ? 'px' : ''})`)
        .join(' ');
      return { offset, ...(opacity !== undefined && { opacity }), ...(transform && { transform }) };
    });
}

/** The browser plays the routine by itself, as a phone's native driver does. */
export function Flourish({
  routine,
  cue = true,
  style,
  ...viewProps
}: FlourishProps): ReactElement {
  const view = useRef<ComponentRef<typeof View> & HTMLElement>(null);
  const plays = !useReducedMotion() && cue;

  const play = useEffectEvent(() =>
    view.current?.animate(keyframesOf(routine), {
      duration: routine.duration,
      easing: routine.eased ? CSS_CURVE : 'linear',
      iterations: routine.loops ? Infinity : 1,
    }),
  );
  useLayoutEffect(() => {
    const animation = plays ? play() : undefined;
    return () => animation?.cancel();
  }, [plays]);

  const resting = styleOfPose(poseAt(routine, restingBeat(routine)));
  return <View ref={view} {...viewProps} style={[style, resting]} />;
}
