import type { MissionType, SwapReason } from '../../domain/missions/types';
import { SECOND } from '../../domain/time/units';
import type { Clock } from '../../services/types/Clock';
import type { Runtime } from '../runtime';

const PATIENCE_MS = 2 * SECOND;

/** A failure or a long silence counts as no, since a sleeper is waiting under a ringing alarm. */
function confirms(clock: Clock, ask: () => Promise<boolean>): Promise<boolean> {
  return new Promise((resolve) => {
    const cancel = clock.after(PATIENCE_MS, () => resolve(false));
    void Promise.resolve()
      .then(ask)
      .then(resolve, () => resolve(false))
      .finally(cancel);
  });
}

/** Why this phone cannot run a mission, or null if it can. Never prompts, rejects or hangs. */
export async function checkSensors(
  { services: { clock, motion } }: Pick<Runtime, 'services'>,
  type: MissionType,
): Promise<SwapReason | null> {
  if (type === 'walking') {
    if (!(await confirms(clock, () => motion.hasPedometer()))) return 'noPedometer';
    const allowed = await confirms(clock, async () => (await motion.getPermission()) === 'granted');
    return allowed ? null : 'motionDenied';
  }
  if (type === 'shake') {
    return (await confirms(clock, () => motion.hasAccelerometer())) ? null : 'noAccelerometer';
  }
  return null;
}
