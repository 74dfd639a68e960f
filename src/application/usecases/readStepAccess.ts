import type { StepAccess } from '../../domain/readiness/types';
import type { Runtime } from '../runtime';

/** Never prompts or rejects. A step counter that fails to answer is as good as none. */
export async function readStepAccess({ services: { motion } }: Runtime): Promise<StepAccess> {
  try {
    return (await motion.hasPedometer()) ? await motion.getPermission() : 'absent';
  } catch {
    return 'absent';
  }
}
