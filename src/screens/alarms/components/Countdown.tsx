import type { ReactElement } from 'react';
import { Text } from '../../../components/common/Text';
import type { Instant } from '../../../domain/time/types';
import { SECOND } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import type { TextVariant } from '../../../theme/typography';

interface Props {
  until: Instant;
  variant: TextVariant;
}

export function Countdown({ until, variant }: Props): ReactElement {
  const left = Math.ceil((until - useNow(SECOND)) / SECOND) * SECOND;
  return (
    <Text role="timer" variant={variant} tabular>
      {useFormat().stopwatch(left)}
    </Text>
  );
}
