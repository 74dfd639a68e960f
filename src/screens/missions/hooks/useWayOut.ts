import { useEffect, useState } from 'react';
import { canBeDeclined, STUCK_AFTER_MS } from '../../../domain/missions/fallback';
import { useServices } from '../../../hooks/useRuntime';
import { useScreenReader } from '../../../hooks/useScreenReader';
import { useMissionRun } from './useMissionRun';

export interface WayOutOffer {
  offered: boolean;
  onTake: () => void;
}

/** "Can't do this now", or null for a mission without it. Once offered, it stays. */
export function useWayOut(progress: number | undefined): WayOutOffer | null {
  const { clock } = useServices();
  const { mission, swap } = useMissionRun();
  const screenReader = useScreenReader();
  const [stuck, setStuck] = useState(false);
  const exists = canBeDeclined(mission);

  useEffect(
    () => (exists ? clock.after(STUCK_AFTER_MS, () => setStuck(true)) : undefined),
    [clock, exists, progress],
  );

  return exists ? { offered: stuck || screenReader, onTake: () => swap('cannotDo') } : null;
}
