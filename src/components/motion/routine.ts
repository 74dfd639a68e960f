import type { Pose } from './pose';

/** A movement through keyframes. One that plays once rests on its last, and a loop on its first. */
export interface Routine {
  frames: Pose<number[]>;
  /** When each frame comes, from 0 to 1. Without them, the frames are evenly spread. */
  beats?: number[];
  duration: number;
  /** It slows down towards its end. */
  eased?: boolean;
  loops?: boolean;
}

export const beatsOf = ({ beats }: Routine, values: readonly number[]): number[] =>
  beats ?? values.map((_, index) => index / (values.length - 1));

export const restingBeat = ({ loops }: Routine): number => (loops ? 0 : 1);

export function valueAt(routine: Routine, values: readonly number[], beat: number): number {
  const beats = beatsOf(routine, values);
  const next = Math.max(
    1,
    beats.findIndex((each) => each >= beat),
  );
  const [from = 0, to = 0] = values.slice(next - 1);
  const [start = 0, end = 1] = beats.slice(next - 1);
  return from + ((to - from) * (beat - start)) / (end - start);
}
