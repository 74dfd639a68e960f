const CONTROLS = '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/**
 * A phone presses a control as the finger lifts. A browser first acts out a mouse that comes over,
 * takes the focus and clicks, and after a long press that click would close the sheet just opened.
 */
export function pressOnLift(): void {
  let isStill = false;
  addEventListener('touchstart', ({ touches }) => (isStill = touches.length === 1));
  addEventListener('touchmove', () => (isStill = false));
  addEventListener('touchend', (event) => {
    const control = event.target instanceof Element && event.target.closest<HTMLElement>(CONTROLS);
    // A touch that stops a fling cannot be cancelled, and presses nothing.
    if (!control || !isStill || !event.cancelable) return;
    event.preventDefault();
    control.click();
  });
}
