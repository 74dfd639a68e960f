import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

interface LayoutSize {
  width: number;
  height: number;
  isTablet: boolean;
  /** There is room for a list beside its detail. */
  isSplit: boolean;
  /** A small phone, or any phone on its side. */
  isCompact: boolean;
  largeText: boolean;
  gutter: number;
}

export function useLayoutSize(): LayoutSize {
  const { width, height, fontScale } = useWindowDimensions();
  const { space } = useTheme();
  const isTablet = Math.min(width, height) >= 600;
  const isNarrow = width < 360;
  return {
    width,
    height,
    isTablet,
    isSplit: isTablet && width >= 720,
    isCompact: isNarrow || height < 640,
    largeText: fontScale > 1.3,
    gutter: isNarrow ? space.md : space.lg,
  };
}
