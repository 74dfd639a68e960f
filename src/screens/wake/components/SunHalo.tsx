import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { AfterFirstPaint } from '../../../components/AfterFirstPaint';
import { faded } from '../../../theme/theme';
import { Ripples } from './Ripples';

interface Props {
  size: number;
}

/** A sun behind the clock, with the ring spreading from it. */
export function SunHalo({ size }: Props): ReactElement {
  const { colors } = useTheme();
  const glow = `radial-gradient(circle at 50% 115%, ${faded(colors.control, 0.75)} 0%, ${faded(colors.heroFrom, 0.8)} 32%, ${faded(colors.heroTo, 0.75)} 60%, ${faded(colors.heroTo, 0.3)} 100%)`;

  return (
    <>
      <Sun style={{ width: size, height: size, backgroundImage: glow }} />
      <AfterFirstPaint>
        <Ripples size={size} />
      </AfterFirstPaint>
    </>
  );
}

const Sun = styled.View`
  position: absolute;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-width: 1px;
  border-color: ${({ theme }) => faded(theme.colors.control, 0.4)};
`;
