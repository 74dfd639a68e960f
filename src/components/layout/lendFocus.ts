import { Keyboard } from 'react-native';

/** Takes the focus from what is about to be covered. On a phone there is none to give back. */
export function lendFocus(): (() => void) | undefined {
  Keyboard.dismiss();
  return undefined;
}
