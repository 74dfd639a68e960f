import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { clamp } from '../../../domain/bounds';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

/** As many columns as leave each tile room for a long word at the sleeper's text size. */
export function useColumnCount(minTileWidth: number): number {
  const { fontScale } = useWindowDimensions();
  const { size } = useTheme();
  const { width, gutter, isTablet } = useLayoutSize();
  const room = Math.min(width, size.wideColumn) - 2 * gutter;
  return clamp(Math.floor(room / (minTileWidth * Math.max(1, fontScale))), {
    min: 1,
    max: isTablet ? 6 : 3,
  });
}
