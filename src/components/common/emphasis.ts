import type { ColorToken } from '../../theme/theme';

/** The fill and ink of small marks: discs and pills. */
export const EMPHASES = {
  plain: { fill: 'well', ink: 'accent' },
  solid: { fill: 'control', ink: 'onControl' },
  danger: { fill: 'danger', ink: 'onDanger' },
  success: { fill: 'well', ink: 'success' },
} as const satisfies Record<string, { fill: ColorToken; ink: ColorToken }>;

export type Emphasis = keyof typeof EMPHASES;
