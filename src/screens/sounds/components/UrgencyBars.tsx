import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { BUNDLED_SOUND_IDS } from '../../../domain/sounds/bundled';

interface Props {
  /** 1 for the gentlest of the bundled sounds. */
  rank: number;
}

export const UrgencyBars = memo(function UrgencyBars({ rank }: Props): ReactElement {
  return (
    <Bars aria-hidden>
      {BUNDLED_SOUND_IDS.map((id, index) => (
        <Bar key={id} $lit={index < rank} style={{ height: 3.5 + 1.5 * index }} />
      ))}
    </Bars>
  );
});

const Bars = styled.View`
  flex-direction: row;
  align-items: flex-end;
  gap: 2px;
`;

const Bar = styled.View<{ $lit: boolean }>`
  width: 3px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme, $lit }) => ($lit ? theme.colors.control : theme.colors.divider)};
`;
