import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { askForNotifications } from '../../../application/usecases/askForNotifications';
import { TappableCard } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { Sheet } from '../../../components/layout/Sheet';
import { NAP_MINUTES } from '../../../domain/alarms/limits';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';

interface Props {
  open: boolean;
  onClose: () => void;
}

export function NapSheet({ open, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('alarms.nap.title')}>
      <Text tone="quiet">{t('alarms.nap.message')}</Text>
      <NapLengths onStarted={onClose} />
    </Sheet>
  );
}

function NapLengths({ onStarted }: { onStarted: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const runtime = useRuntime();
  const showToast = useShowToast();

  const start = (minutes: number): void => {
    runtime.store.dispatch({ type: 'rings/nap', id: runtime.services.newId(), minutes });
    onStarted();
    showToast({ message: t('alarms.ringsIn', { span: format.until(minutes * MINUTE) }) });
    void askForNotifications(runtime);
  };

  return (
    <Grid>
      {NAP_MINUTES.map((minutes) => {
        const time = format.clockAt(now + minutes * MINUTE);
        return (
          <Length key={minutes} onPress={() => start(minutes)}>
            <Text variant="display" align="center">
              {minutes}
              <Text variant="label">{` ${t('alarms.nap.unit')}`}</Text>
            </Text>
            <Text variant="caption" tone="quiet" align="center">
              {t('alarms.nap.until', { time })}
            </Text>
          </Length>
        );
      })}
    </Grid>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
  gap: 12px;
`;

const Length = styled(TappableCard)`
  flex: 1 1 40%;
`;
