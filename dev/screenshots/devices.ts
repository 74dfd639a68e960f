export interface Device {
  width: number;
  height: number;
  /** The status bar and the home bar. */
  insets: { top: number; bottom: number };
  keyboardHeight: number;
}

export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, keyboardHeight: 253 },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, keyboardHeight: 336 },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, keyboardHeight: 337 },
  landscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, keyboardHeight: 422 },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
