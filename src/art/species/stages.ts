import type { Pose } from '../pen/face';
import type { Sketch } from '../pen/strokes';

type Portrait = (pose: Pose) => Sketch;

/** How a species looks as it grows. It faces right and stands on the ground line. */
export type Stages = readonly [young: Portrait, growing: Portrait, grown: Portrait];
