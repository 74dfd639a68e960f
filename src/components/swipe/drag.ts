interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export interface Drag {
  dx: number;
  dy: number;
  /** Points a millisecond. */
  vx: number;
  last: Touch;
}

const START_DISTANCE = 8;
const DELETE_SHARE = 0.4;
const FLICK_SPEED = 0.6;
const FLICK_DISTANCE = 64;
/** Speed is averaged over about this long, so a finger that rests before it lifts has none. */
const SPEED_WINDOW_MS = 80;

export const startDrag = ({ pageX, pageY, timestamp }: Touch): Drag => ({
  dx: 0,
  dy: 0,
  vx: 0,
  last: { pageX, pageY, timestamp },
});

export function followDrag({ dx, dy, vx, last }: Drag, { pageX, pageY, timestamp }: Touch): Drag {
  const step = pageX - last.pageX;
  const elapsed = timestamp - last.timestamp;
  const window = Math.max(SPEED_WINDOW_MS, elapsed);
  return {
    dx: dx + step,
    dy: dy + pageY - last.pageY,
    vx: (vx * (window - elapsed) + step) / window,
    last: { pageX, pageY, timestamp },
  };
}

/** Only a drag that is plainly leftward is a swipe. Any other belongs to the list. */
export const isSwipe = ({ dx, dy }: Drag): boolean =>
  -dx > START_DISTANCE && -dx > 2 * Math.abs(dy);

/** A row is deleted when it is let go far enough out, or flicked, unless it is on its way back. */
export function swipeDeletes({ dx, vx }: Drag, rowWidth: number): boolean {
  if (vx > FLICK_SPEED / 2) return false;
  return -dx > FLICK_DISTANCE && (-dx > rowWidth * DELETE_SHARE || -vx > FLICK_SPEED);
}
