import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { countShake, NO_SHAKES } from '../../../domain/missions/shake';
import { useServices } from '../../../hooks/useRuntime';
import type { MissionViewProps } from '../MissionViewProps';

interface Shakes {
  done: number;
  /** In g. Samples move it without passing through React state. */
  strength: Animated.Value;
}

/** A peak lasts a few milliseconds, so the meter sinks from it slowly enough to be seen. */
const SINK_G_PER_MS = 0.003;

export function useShakes({
  config: { shakes: total },
  onInteract,
  onComplete,
}: MissionViewProps<'shake'>): Shakes {
  const { motion } = useServices();
  const [done, setDone] = useState(0);
  const [strength] = useState(() => new Animated.Value(1));

  useEffect(() => {
    let count = NO_SHAKES;
    let shown = { magnitude: 1, atMs: 0 };
    return motion.watchAcceleration(({ magnitude, atMs }) => {
      const sunk = shown.magnitude - SINK_G_PER_MS * (atMs - shown.atMs);
      shown = { magnitude: Math.max(magnitude, sunk), atMs };
      strength.setValue(shown.magnitude);

      const next = countShake(count, magnitude, atMs);
      if (next === count || count.shakes === total) return;
      count = next;
      setDone(count.shakes);
      onInteract();
      if (count.shakes === total) onComplete();
    });
  }, [motion, onComplete, onInteract, strength, total]);

  return { done, strength };
}
