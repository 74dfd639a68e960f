import { useEffect } from 'react';
import { announce } from '../../../hooks/announce';

/** Has a screen reader say the text whenever it, or the occasion for it, changes. */
export function useAnnouncement(text: string | null, occasion?: unknown): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text, occasion]);
}
