import { SECOND } from '../time/units';
import type { Mission, SwapReason } from './types';

/** How long a mission may go without progress before "Can't do this now" is offered. */
export const STUCK_AFTER_MS = 45 * SECOND;

const mediumArithmetic = (questionCount: number): Mission<'arithmetic'> => ({
  type: 'arithmetic',
  config: { difficulty: 'medium', questionCount },
});

const FIFTY_SHAKES: Mission<'shake'> = { type: 'shake', config: { shakes: 50 } };

/** Every chain ends in Arithmetic, which needs nothing from the phone. */
export const FALLBACKS = {
  noPedometer: FIFTY_SHAKES,
  motionDenied: FIFTY_SHAKES,
  noAccelerometer: mediumArithmetic(3),
  crashed: mediumArithmetic(3),
  cannotDo: mediumArithmetic(5),
} as const satisfies Record<SwapReason, Mission>;

export const needsMotionPermission = ({ type }: Mission): boolean => type === 'walking';

/** Whether it asks something of legs, arms or eyes that a sleeper may be unable to give. */
export const canBeDeclined = ({ type }: Mission): boolean =>
  type === 'walking' || type === 'shake' || type === 'colorTile';
