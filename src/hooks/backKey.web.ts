import type { Unsubscribe } from '../services/types/common';

const listeners = new Set<() => void>();

// Captured, because text fields keep their key presses from bubbling.
document.addEventListener(
  'keydown',
  ({ key, repeat }) => key === 'Escape' && !repeat && [...listeners].at(-1)?.(),
  { capture: true },
);

export function onBackKey(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
