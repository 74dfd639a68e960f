import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Flourish } from '../../../components/motion/Flourish';
import type { Routine } from '../../../components/motion/routine';
import type { ColorToken } from '../../../theme/theme';

interface Props {
  tone: ColorToken;
}

/** Each bar's height on each beat. */
const DANCES = [
  [0.45, 0.9, 0.3, 0.7, 0.45],
  [1, 0.4, 0.85, 0.5, 1],
  [0.65, 1, 0.45, 0.95, 0.65],
  [0.35, 0.55, 0.9, 0.3, 0.35],
].map((scaleY): Routine => ({ frames: { scaleY }, duration: 1100, loops: true }));

/** The sign that a sound is playing. */
export function DancingBars({ tone }: Props): ReactElement {
  return (
    <Bars>
      {DANCES.map((dance, index) => (
        <Bar key={index} $tone={tone} routine={dance} />
      ))}
    </Bars>
  );
}

const Bars = styled.View`
  flex-direction: row;
  gap: 3px;
`;

const Bar = styled(Flourish)<{ $tone: ColorToken }>`
  width: 3px;
  height: 20px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;
