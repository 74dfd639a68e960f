import { useEffect, useEffectEvent } from 'react';
import type { PointerTurning } from './pointerTurning';

/** A mouse wheel's notch is at least this far, and a trackpad's small moves add up to it. */
const NOTCH = 40;
const DRAG_SLOP = 4;

/** What a browser's scroll view lacks: snapping, mouse drags, and one row a notch. */
export function usePointerTurning({
  scrollRef,
  rowHeight,
  row,
  onGrab,
  onTurnTo,
}: PointerTurning): void {
  const grab = useEffectEvent(onGrab);
  const turnTo = useEffectEvent(onTurnTo);
  const turnBy = useEffectEvent((rows: number) => onTurnTo(row + rows));

  useEffect(() => {
    const view: unknown = scrollRef.current;
    if (!(view instanceof HTMLElement)) return;

    const listening = new AbortController();
    const on = <Type extends keyof HTMLElementEventMap>(
      type: Type,
      listener: (event: HTMLElementEventMap[Type]) => void,
    ): void => view.addEventListener(type, listener, { signal: listening.signal, passive: false });
    let mouse: { startY: number; startTop: number } | null = null;
    let coasting = false;
    let rolled = 0;

    on('wheel', (event) => {
      event.preventDefault();
      rolled += event.deltaY;
      if (Math.abs(rolled) < NOTCH) return;
      turnBy(Math.sign(rolled));
      rolled = 0;
    });

    // A clicked row would take the focus, and lose it when it turns out of view.
    on('mousedown', (event) => {
      event.preventDefault();
      view.parentElement?.focus({ preventScroll: true, focusVisible: false });
    });

    on('pointerdown', ({ pointerType, clientY, button }) => {
      if (pointerType === 'mouse' && button === 0)
        mouse = { startY: clientY, startTop: view.scrollTop };
    });

    on('pointermove', ({ pointerId, clientY, buttons }) => {
      if (!mouse || buttons !== 1) return;
      if (!view.hasPointerCapture(pointerId)) {
        if (Math.abs(clientY - mouse.startY) < DRAG_SLOP) return;
        view.setPointerCapture(pointerId);
        grab();
      }
      view.scrollTop = mouse.startTop + mouse.startY - clientY;
    });

    on('pointerup', ({ pointerId }) => {
      if (mouse && view.hasPointerCapture(pointerId)) turnTo(view.scrollTop / rowHeight);
      mouse = null;
    });

    // The browser cancels a finger's pointer when it begins to scroll for it.
    on('pointercancel', () => {
      coasting = true;
      grab();
    });

    on('scrollend', () => {
      if (coasting) turnTo(view.scrollTop / rowHeight);
      coasting = false;
    });

    return () => listening.abort();
  }, [scrollRef, rowHeight]);
}
