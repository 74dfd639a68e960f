import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 450;

/** False just after a screen comes into view, so that a tap meant for the last one presses nothing. */
export function useTakesTouches({ covered = false, atFirst = false } = {}): boolean {
  const [takesTouches, setTakesTouches] = useState(atFirst);
  if (covered && takesTouches) setTakesTouches(false);
  useEffect(() => {
    if (covered || takesTouches) return undefined;
    const timer = setTimeout(() => setTakesTouches(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [covered, takesTouches]);
  return takesTouches;
}
