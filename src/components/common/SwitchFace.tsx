import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Glider } from '../motion/Glider';

interface Props {
  on: boolean;
}

const TRAVEL = 20;

/** The drawing of a switch. The control around it takes the press. */
export function SwitchFace({ on }: Props): ReactElement {
  return (
    <Track $on={on}>
      <Knob $on={on} to={on ? { translateX: TRAVEL, scale: 1 } : { translateX: 0, scale: 0.75 }} />
    </Track>
  );
}

const Track = styled.View<{ $on: boolean }>`
  width: ${32 + TRAVEL}px;
  padding: 2px;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-color: ${({ theme, $on }) => ($on ? theme.colors.control : theme.colors.outline)};
  background-color: ${({ theme, $on }) => ($on ? theme.colors.control : theme.colors.well)};
`;

const Knob = styled(Glider)<{ $on: boolean }>`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme, $on }) => ($on ? theme.colors.onControl : theme.colors.outline)};
`;
