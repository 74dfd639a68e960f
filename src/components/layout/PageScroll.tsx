import type { ComponentRef, ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { usePagePadding } from './usePagePadding';

export type ScrollRef = Ref<ComponentRef<typeof ScrollView>>;

interface Props extends ScrollViewProps {
  wide?: boolean;
  ref?: ScrollRef;
}

export function PageScroll({ wide, contentContainerStyle, ...scrollProps }: Props): ReactElement {
  const { space } = useTheme();
  const padding = usePagePadding({ wide });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // On iOS a slider cannot hold the page still under a thumb.
      directionalLockEnabled
      // A page of plain text has nothing else by which a keyboard could scroll it.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...scrollProps}
      contentContainerStyle={[padding, { gap: space.md }, contentContainerStyle]}
    />
  );
}
