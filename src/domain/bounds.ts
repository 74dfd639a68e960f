/** An inclusive range of whole numbers. */
export interface Bounds {
  min: number;
  max: number;
}

export const isWithin = (value: number, { min, max }: Bounds): boolean =>
  Number.isInteger(value) && value >= min && value <= max;

export const clamp = (value: number, { min, max }: Bounds): number =>
  Math.min(max, Math.max(min, value));
