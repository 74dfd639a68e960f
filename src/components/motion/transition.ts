import type { ViewStyle } from 'react-native';
import { CSS_CURVE } from '../../theme/motion';
import { styleOncePer } from '../../theme/styleOncePer';

/** A browser has no native driver, so a CSS transition spares React a render for every frame. */
export const transitionOf = styleOncePer(
  (duration: number) =>
    ({
      transitionProperty: 'transform, opacity',
      transitionDuration: `${duration}ms`,
      transitionTimingFunction: CSS_CURVE,
    }) as ViewStyle,
);
