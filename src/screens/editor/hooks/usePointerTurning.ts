import type { PointerTurning } from './pointerTurning';

/** A phone's scroll view reports a drag and snaps by itself. */
export function usePointerTurning(_turning: PointerTurning): void {}
