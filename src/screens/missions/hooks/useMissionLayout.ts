import { useTheme } from 'styled-components/native';
import { clamp } from '../../../domain/bounds';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface MissionLayout {
  /** A phone on its side, where the controls stand beside the prompt. */
  sideways: boolean;
  isCompact: boolean;
  controlsWidth: number;
  gap: number;
  paddingHorizontal: number;
  paddingVertical: number;
  /** How far the words around the controls may grow before they push those off the screen. */
  textGrowth: number;
}

/** The least that holds the full-size layout with a note, between the phone's own bars. */
const ROOMY = { width: 360, height: 720 };
/** On a tablet a mission keeps a phone's proportions, in the middle of the screen. */
const TABLET = { width: { min: 480, max: 600 }, widthPerHeight: 0.52, height: 1080 };

export function useMissionLayout(): MissionLayout {
  const { width, height, isTablet, gutter } = useLayoutSize();
  const { space } = useTheme();
  const sideways = width > height && !isTablet;
  const isCompact = width < ROOMY.width || height < ROOMY.height;
  const gap = isCompact ? space.sm : space.md;
  const widest = clamp(height * TABLET.widthPerHeight, TABLET.width);
  const paddingHorizontal = sideways ? gutter : Math.max(gutter, (width - widest) / 2);
  return {
    sideways,
    isCompact,
    controlsWidth: sideways
      ? Math.min(width / 2, height - space.md)
      : width - 2 * paddingHorizontal,
    gap,
    textGrowth: isTablet ? 2 : isCompact ? 1.3 : 1.5,
    paddingHorizontal,
    paddingVertical: Math.max(gap + space.xs, isTablet ? (height - TABLET.height) / 2 : 0),
  };
}
