import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { styled, ThemeProvider } from 'styled-components/native';
import { heroTheme } from '../../theme/theme';

// On iOS a LinearGradient clips to its bounds, and would cut its own shadow off.
const FINISH: ViewStyle = {
  backgroundImage: `linear-gradient(120deg, ${heroTheme.colors.heroFrom}, ${heroTheme.colors.heroTo})`,
  boxShadow: heroTheme.shadow.raised,
};

/** The chocolate card that leads a page. Its content gets light tokens by day and by night. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <ThemeProvider theme={heroTheme}>
      <Body style={[FINISH, style]} {...viewProps} />
    </ThemeProvider>
  );
}

const Body = styled.View`
  padding: ${({ theme }) => theme.space.lg}px;
  border-radius: ${({ theme }) => theme.radius.hero}px;
`;
