import { AccessibilityInfo, Keyboard, type HostInstance } from 'react-native';

/** Takes the focus from what is about to be covered. On a phone there is none to give back. */
export function lendFocus(): (() => void) | undefined {
  Keyboard.dismiss();
  return undefined;
}

/** Moves a screen reader to a view that has just arrived. */
export function takeFocus(view: HostInstance | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
