import { useEffect, useReducer } from 'react';
import { selectMutedUntil } from '../../../application/selectors/wake';
import { clamp } from '../../../domain/bounds';
import { SECOND } from '../../../domain/time/units';
import { MUTE_MS } from '../../../domain/wake/rules';
import { useServices } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';

/** Milliseconds until the sound returns. Draws again each second, which leaves the frames to taps. */
export function useQuietLeft(): number {
  const { clock } = useServices();
  const mutedUntil = useSelector(selectMutedUntil) ?? Infinity;
  const leftMs = clamp(mutedUntil - clock.now(), { min: 0, max: MUTE_MS });
  const [, drawAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => (leftMs > 0 ? clock.after(Math.min(leftMs, SECOND), drawAgain) : undefined));

  return leftMs;
}
