import { startTransition, useCallback, useState } from 'react';

interface ListWindow {
  windowSize: number;
  onScroll: () => void;
}

const SCREENS_AT_REST = 2;

/** A virtual list holds little more than what shows until it is scrolled, and then `screens`. */
export function useListWindow(screens: number): ListWindow {
  const [windowSize, setWindowSize] = useState(SCREENS_AT_REST);
  const onScroll = useCallback(() => startTransition(() => setWindowSize(screens)), [screens]);
  return { windowSize, onScroll };
}
