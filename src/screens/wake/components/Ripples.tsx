import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Flourish } from '../../../components/motion/Flourish';
import type { Routine } from '../../../components/motion/routine';

interface Props {
  size: number;
}

/** Each ripple travels to where the next began, so that the loop has no seam. */
const RIPPLES = [
  { scale: [1, 1.22], opacity: [0.4, 0.2] },
  { scale: [1.22, 1.44], opacity: [0.2, 0.08] },
  { scale: [1.44, 1.66], opacity: [0.08, 0] },
].map((frames): Routine => ({ frames, duration: 2400, loops: true }));

export function Ripples({ size }: Props): ReactElement {
  return (
    <>
      {RIPPLES.map((ripple, index) => (
        <Circle key={index} routine={ripple} $size={size} />
      ))}
    </>
  );
}

const Circle = styled(Flourish)<{ $size: number }>`
  position: absolute;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.control};
  pointer-events: none;
`;
