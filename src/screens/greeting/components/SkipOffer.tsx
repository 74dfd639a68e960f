import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { alarmsDueSoon } from '../../../application/selectors/alarms';
import { Button } from '../../../components/common/Button';
import { PromptRow } from '../../../components/common/PromptRow';
import type { Alarm } from '../../../domain/alarms/types';
import { MINUTE } from '../../../domain/time/units';
import { announce } from '../../../hooks/announce';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';

/** The sleeper is up, so backup alarms can be skipped. Undo stays for as long as the screen does. */
export function SkipOffer(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const now = useNow(MINUTE);
  const due = alarmsDueSoon(
    useSelector((state) => state),
    now,
  );
  const [skipped, setSkipped] = useState<readonly Alarm[] | null>(null);

  const alarms = skipped ?? due;
  const count = alarms.length;
  if (count === 0) return null;

  const skip = (): void => {
    if (!dispatch({ type: 'alarms/skipNext', ids: alarms.map(({ id }) => id) }).ok) return;
    setSkipped(alarms);
    announce(t('greeting.dueSoon.skipped', { count }));
  };

  const undo = (): void => {
    if (!dispatch({ type: 'alarms/restore', alarms }).ok) return;
    setSkipped(null);
    announce(t('greeting.dueSoon.title', { count }));
  };

  const names = alarms.map((alarm) =>
    alarm.label ? `${format.clock(alarm)} (${alarm.label})` : format.clock(alarm),
  );
  return (
    <PromptRow
      icon={skipped ? 'checkmark' : 'alarm'}
      tone={skipped ? 'success' : 'plain'}
      title={t(`greeting.dueSoon.${skipped ? 'skipped' : 'title'}`, { count })}
      detail={format.list(names)}
    >
      <Button
        variant="outline"
        size="small"
        label={skipped ? t('common.undo') : t('greeting.dueSoon.skip', { count })}
        onPress={skipped ? undo : skip}
      />
    </PromptRow>
  );
}
