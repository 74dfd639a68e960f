import { styled } from 'styled-components/native';

/** The band above a mission. */
export const Strip = styled.View`
  width: 100%;
  max-width: ${({ theme }) => theme.size.column}px;
  min-height: 40px;
  align-self: center;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 0 ${({ theme }) => theme.space.lg}px;
`;
