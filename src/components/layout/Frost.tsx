import { BlurView, type BlurViewProps } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

export type FrostTarget = NonNullable<BlurViewProps['blurTarget']>;

interface Props {
  /** Android blurs only a view that is named, and the frost must lie outside that view. */
  target: FrostTarget | undefined;
}

/** Fills a bar with a tinted blur of what scrolls beneath it. */
export function Frost({ target }: Props): ReactElement {
  const { mode } = useTheme();
  return (
    <BlurView
      intensity={60}
      tint={mode === 'night' ? 'dark' : 'default'}
      blurTarget={target}
      blurMethod={target ? 'dimezisBlurViewSdk31Plus' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <Tint />
    </BlurView>
  );
}

const Tint = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.frost};
`;
