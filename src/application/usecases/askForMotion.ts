import { needsMotionPermission } from '../../domain/missions/fallback';
import type { Mission } from '../../domain/missions/types';
import type { Runtime } from '../runtime';
import { selectWakeStage } from '../selectors/wake';

/** Shows the system's prompt if the mission needs it, but never over a ringing alarm. */
export async function askForMotion({ services, store }: Runtime, mission: Mission): Promise<void> {
  if (!needsMotionPermission(mission)) return;
  const { motion } = services;
  try {
    const wouldHelp = (await motion.hasPedometer()) && (await motion.getPermission()) === 'askable';
    if (wouldHelp && selectWakeStage(store.getState()) === 'none') await motion.requestPermission();
  } catch {
    // Saving must go on. Without the permission the mission falls back, and says why.
  }
}
