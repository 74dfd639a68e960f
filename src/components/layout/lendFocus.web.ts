/** Returns the function that gives the focus back to the control that has it now. */
export function lendFocus(): (() => void) | undefined {
  const owner = document.activeElement;
  if (!(owner instanceof HTMLElement)) return undefined;
  // The control stays inert until the next frame, and by then something else may have the focus.
  return () =>
    void requestAnimationFrame(() => {
      if (document.activeElement?.matches('body, [inert] *')) owner.focus({ preventScroll: true });
    });
}
