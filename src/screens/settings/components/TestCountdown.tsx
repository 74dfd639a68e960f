import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { SECOND } from '../../../domain/time/units';
import { TEST_DELAY_MS } from '../../../domain/wake/rules';
import type { PlannedRing } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';

interface Props {
  ring: PlannedRing;
}

export function TestCountdown({ ring }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const unarmed = useSelector((state) => state.arming.failedRingIds.includes(ring.id));
  const msLeft = Math.ceil((ring.scheduledFor - useNow(SECOND)) / SECOND) * SECOND;

  return (
    <Cell>
      <Line>
        <Text role="timer" variant="headline" tabular>
          {t('settings.test.countdown', { time: format.stopwatch(msLeft) })}
        </Text>
        <Button
          size="small"
          variant="outline"
          label={t('common.cancel')}
          aria-label={t('settings.test.cancel')}
          onPress={() => dispatch({ type: 'rings/cancel', id: ring.id })}
        />
      </Line>
      <ProgressBar value={msLeft / TEST_DELAY_MS} height={6} />
      {unarmed ? (
        <ErrorNote message={t('settings.test.keepOpen')} />
      ) : (
        <Text variant="caption" weight="regular" tone="quiet">
          {t('settings.test.lockPhone')}
        </Text>
      )}
    </Cell>
  );
}

const Cell = styled.View`
  gap: 12px;
  padding: ${({ theme }) => theme.space.md}px;
`;

const Line = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  gap: ${({ theme }) => theme.space.sm}px;
`;
