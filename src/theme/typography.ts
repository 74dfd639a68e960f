import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';
import { styleOncePer } from './styleOncePer';
import { dayTheme, type Theme } from './theme';

export type FontWeight = keyof Theme['fonts'];

const TYPE_SCALE = {
  giant: { weight: 'bold', fontSize: 80, lineHeight: 92, letterSpacing: -2.4 },
  clock: { weight: 'semiBold', fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  display: { weight: 'bold', fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { weight: 'semiBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { weight: 'semiBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 24 },
  label: { weight: 'semiBold', fontSize: 15, lineHeight: 20 },
  caption: { weight: 'medium', fontSize: 13, lineHeight: 18 },
  overline: {
    weight: 'semiBold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tiny: { weight: 'medium', fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle & { weight: FontWeight }>;

export type TextVariant = keyof typeof TYPE_SCALE;

const SYSTEM_WEIGHTS = { regular: '400', medium: '500', semiBold: '600', bold: '700' } as const;

/** False while Inter is loading or if it failed. Text is then set in the system's typeface. */
export const InterLoadedContext = createContext(true);

/** False while Ionicons is loading or if it failed. An icon then only keeps its place. */
export const IconsLoadedContext = createContext(true);

const typeStyleOf = styleOncePer(
  (variant: TextVariant, chosenWeight: FontWeight | undefined, hasInter: boolean) => {
    const { weight: usualWeight, ...metrics } = TYPE_SCALE[variant];
    const weight = chosenWeight ?? usualWeight;
    return hasInter
      ? { ...metrics, fontFamily: dayTheme.fonts[weight] }
      : { ...metrics, fontWeight: SYSTEM_WEIGHTS[weight] };
  },
);

export const useTypeStyle = (variant: TextVariant, weight?: FontWeight): TextStyle =>
  typeStyleOf(variant, weight, use(InterLoadedContext));
