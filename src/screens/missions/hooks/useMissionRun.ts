import { createContext, use } from 'react';
import type { Mission, SwapReason } from '../../../domain/missions/types';

interface MissionRun {
  /** The one that is being played. */
  mission: Mission;
  /** Why it took the chosen mission's place, if it did. */
  reason: SwapReason | null;
  swap: (reason: SwapReason) => void;
}

export const MissionRunContext = createContext<MissionRun | null>(null);

export function useMissionRun(): MissionRun {
  const run = use(MissionRunContext);
  if (!run) throw new Error('useMissionRun needs a MissionRunner above it');
  return run;
}
