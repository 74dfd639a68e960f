import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 450;

/** False at first, so that a second tap meant for a mission's last key presses nothing here. */
export function useTakesTouches(): boolean {
  const [takesTouches, setTakesTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setTakesTouches(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return takesTouches;
}
