import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled, ThemeProvider } from 'styled-components/native';
import { heroTheme } from '../../theme/theme';

/** The chocolate card that leads a page. Its content gets light tokens by day and by night. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, shadow } = heroTheme;
  return (
    <ThemeProvider theme={heroTheme}>
      <Gradient
        colors={[colors.heroFrom, colors.heroTo]}
        start={[0, 0]}
        end={[1, 1]}
        style={[{ boxShadow: shadow.raised }, style]}
        {...viewProps}
      />
    </ThemeProvider>
  );
}

const Gradient = styled(LinearGradient)`
  padding: ${({ theme }) => theme.space.lg}px;
  border-radius: ${({ theme }) => theme.radius.hero}px;
`;
