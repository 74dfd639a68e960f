import { clamp } from '../../../domain/bounds';

/** About how many rows an endless wheel has: several hard flings each way from its middle. */
const ENDLESS_ROWS = 720;

/** A wheel's values, laid out on a strip of rows as many times as it takes to feel endless. */
export interface WheelTrack {
  rowCount: number;
  valueAt(row: number): number;
  /** The row of the strip that is closest to a position, which may lie between rows or off it. */
  rowAt(position: number): number;
  /** The row that shows a value, by the shortest turn from a row or else from the middle. */
  rowOf(value: number, from?: number): number;
}

export function createWheelTrack(valueCount: number, endless: boolean): WheelTrack {
  const laps = endless ? Math.ceil(ENDLESS_ROWS / valueCount) : 1;
  const rowCount = laps * valueCount;
  return {
    rowCount,
    valueAt: (row) => row % valueCount,
    rowAt: (position) => clamp(Math.round(position), { min: 0, max: rowCount - 1 }),
    rowOf(value, from = rowCount / 2) {
      const lap = clamp(Math.round((from - value) / valueCount), { min: 0, max: laps - 1 });
      return lap * valueCount + value;
    },
  };
}
