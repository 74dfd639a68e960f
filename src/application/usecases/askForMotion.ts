import { needsMotionPermission } from '../../domain/missions/fallback';
import type { Mission } from '../../domain/missions/types';
import type { Runtime } from '../runtime';
import { selectWakeStage } from '../selectors/wake';
import { readStepAccess } from './readStepAccess';

/** Shows the system's prompt if the mission needs it, but never over a ringing alarm. */
export async function askForMotion(runtime: Runtime, mission: Mission): Promise<void> {
  if (!needsMotionPermission(mission) || (await readStepAccess(runtime)) !== 'askable') return;
  if (selectWakeStage(runtime.store.getState()) !== 'none') return;
  // Without the permission the mission falls back, and says why.
  await runtime.services.motion.requestPermission().catch(() => undefined);
}
