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

/** Focuses the dialog around a view, unless one of its fields has the focus already. */
export function takeFocus(view: unknown): void {
  const dialog = view instanceof HTMLElement && view.closest<HTMLElement>('[role=dialog]');
  if (!dialog || dialog.contains(document.activeElement)) return;
  dialog.tabIndex = -1;
  dialog.style.outline = 'none';
  dialog.focus({ preventScroll: true });
}
