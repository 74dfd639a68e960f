import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { clamp } from '../../domain/bounds';
import { DURATION } from '../../theme/motion';
import { Glider } from '../motion/Glider';

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  /** From 0 to 1. */
  value: number;
  /** Without one the bar is decoration, and screen readers pass over it. */
  label?: string;
  valueText?: string;
  height?: number;
  color?: string;
}

export function ProgressBar({
  value,
  label,
  valueText,
  height = 8,
  color,
  ...viewProps
}: Props): ReactElement {
  const share = clamp(value, { min: 0, max: 1 });
  const meaning: ViewProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(share * 100),
        'aria-valuetext': valueText,
      }
    : { 'aria-hidden': true };
  return (
    <Track {...meaning} {...viewProps} $height={height}>
      <Fill $color={color} to={{ scaleX: share }} duration={DURATION.slow} />
    </Track>
  );
}

const Track = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Fill = styled(Glider)<{ $color?: string }>`
  flex: 1;
  transform-origin: left;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme, $color }) => $color ?? theme.colors.control};
`;
