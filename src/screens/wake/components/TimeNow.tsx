import type { ReactElement } from 'react';
import { Text } from '../../../components/common/Text';
import { MINUTE } from '../../../domain/time/units';
import { wallTimeIn } from '../../../domain/time/zone';
import { useFormat } from '../../../hooks/useFormat';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useRuntime';

const ACROSS_THE_ROOM = { fontSize: 112, lineHeight: 128 };

/** The time now, which after a few snoozes matters more than the time the alarm was set for. */
export function TimeNow(): ReactElement {
  const format = useFormat();
  const { isTablet } = useLayoutSize();
  const time = wallTimeIn(useNow(MINUTE), useServices().clock.zone());
  const { digits, period } = format.clockParts(time);
  return (
    <>
      <Text variant="overline" tone="accent" align="center">
        {format.date(time.date, 'long')}
      </Text>
      <Text variant="giant" align="center" style={isTablet && ACROSS_THE_ROOM}>
        {digits}
        {period !== null && <Text variant="title">{` ${period}`}</Text>}
      </Text>
    </>
  );
}
