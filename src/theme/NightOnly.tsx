import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { nightTheme } from './theme';

interface Props {
  children: ReactNode;
}

export function NightOnly({ children }: Props): ReactElement {
  return <ThemeProvider theme={nightTheme}>{children}</ThemeProvider>;
}
