import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { SECOND } from '../../domain/time/units';
import type { PlannedRing } from '../../domain/wake/types';
import { announce } from '../../hooks/announce';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useDispatch } from '../../hooks/useRuntime';
import { DawnLayout } from './components/DawnLayout';

interface Props {
  ring: PlannedRing;
}

export function StillAwakeScreen({ ring }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const leftMs = Math.max(0, ring.scheduledFor - useNow(SECOND));

  useEffect(() => announce(t('wake.asking.title')), [t]);

  return (
    <DawnLayout
      actions={
        <Button
          size="large"
          icon="sunny"
          label={t('wake.asking.answer')}
          onPress={() => dispatch({ type: 'rings/cancel', id: ring.id })}
        />
      }
    >
      <Text role="heading" variant="display" align="center">
        {t('wake.asking.title')}
      </Text>
      <Text role="timer" variant="giant" tone="accent">
        {format.stopwatch(leftMs)}
      </Text>
      <Text tone="quiet" align="center">
        {t('wake.asking.body')}
      </Text>
    </DawnLayout>
  );
}
