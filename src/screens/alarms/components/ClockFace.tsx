import type { ReactElement } from 'react';
import { Text } from '../../../components/common/Text';
import type { TimeOfDay } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  time: TimeOfDay;
  resting?: boolean;
}

/** A time of day in large digits, with a small AM or PM. */
export function ClockFace({ time, resting = false }: Props): ReactElement {
  const { digits, period } = useFormat().clockParts(time);
  const look = resting ? ({ tone: 'quiet', weight: 'regular' } as const) : null;
  return (
    <Text variant="clock" {...look}>
      {digits}
      {period && (
        <Text variant="headline" maxFontSizeMultiplier={1.3} {...look}>{` ${period}`}</Text>
      )}
    </Text>
  );
}
