import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useMissionLayout } from '../../missions/hooks/useMissionLayout';

interface Props {
  children: ReactNode;
}

/** The band above a mission, as wide as the mission. */
export function Strip({ children }: Props): ReactElement {
  const { paddingHorizontal } = useMissionLayout();
  return <Band style={{ paddingHorizontal }}>{children}</Band>;
}

const Band = styled.View`
  min-height: 40px;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;
