import { useEffect, useEffectEvent } from 'react';
import { onBackKey } from './backKey';
import { useIsCovered } from './useIsCovered';

/** Takes Android's back button and a browser's Escape, unless something covers the caller. */
export function useBackPress(handler: () => void, enabled = true): void {
  const listening = !useIsCovered() && enabled;
  const handle = useEffectEvent(handler);
  useEffect(() => (listening ? onBackKey(() => handle()) : undefined), [listening]);
}
