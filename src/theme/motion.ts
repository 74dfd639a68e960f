import { Platform } from 'react-native';

export const DURATION = { quick: 150, normal: 250, slow: 350 } as const;

export const CURVE = [0.25, 1, 0.5, 1] as const;

export const CSS_CURVE = `cubic-bezier(${CURVE.join()})`;

/** A pressed control shrinks, or with reduced motion fades. */
export const PRESSED = { scale: 0.96, opacity: 0.6 } as const;

export const DISABLED_OPACITY = 0.45;

export const NATIVE_DRIVER = Platform.OS !== 'web';
