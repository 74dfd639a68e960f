import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

export function Backdrop({ style, ...viewProps }: ViewProps): ReactElement {
  return <Ground {...viewProps} style={[{ backgroundImage: useTheme().glow }, style]} />;
}

/** The page color alone, for the moment before a screen has loaded. */
export const Ground = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;
