import { css, styled } from 'styled-components/native';
import { Tappable } from './Tappable';

const surface = css`
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.cardBorder};
  background-color: ${({ theme }) => theme.colors.card};
`;

export const Card = styled.View`
  ${surface}
`;

export const TappableCard = styled(Tappable)`
  ${surface}
`;
