import { createContext, use, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { UnderTabBarContext } from './TabBarFrost';

/** Which half of a split page the content is in. The halves share the gutter between them. */
export const PaneContext = createContext<'list' | 'detail' | null>(null);

/** The content style that keeps a scrolling page clear of the bars, and centered on a tablet. */
export function usePagePadding({ wide = false }: { wide?: boolean } = {}): ViewStyle {
  const { size, space } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { gutter, isSplit } = useLayoutSize();
  const pane = use(PaneContext);
  const tabBar = use(UnderTabBarContext) ? size.tabBar + space.sm : 0;

  return useMemo(
    () => ({
      flexGrow: 1,
      width: '100%',
      maxWidth: wide && isSplit ? size.wideColumn : size.column + 2 * gutter,
      alignSelf: 'center',
      paddingTop: top + size.header + space.md,
      paddingBottom: bottom + tabBar + space.lg,
      paddingLeft: pane === 'detail' ? gutter / 2 : gutter,
      paddingRight: pane === 'list' ? gutter / 2 : gutter,
    }),
    [wide, isSplit, size, space, top, bottom, gutter, pane, tabBar],
  );
}
