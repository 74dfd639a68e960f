import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAlarms } from '../../../application/selectors/alarms';
import { deleteSound } from '../../../application/usecases/deleteSound';
import { GroupRow } from '../../../components/common/GroupRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Text } from '../../../components/common/Text';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { FIRST_SOUND_ID } from '../../../domain/sounds/bundled';
import type { Sound } from '../../../domain/sounds/types';
import { useFormat } from '../../../hooks/useFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { useShowToast } from '../../../hooks/useShowToast';
import { ringTitle } from '../../../i18n/ringTitle';
import { useSoundName } from '../hooks/useSoundName';

interface Props {
  sound: Sound;
  open: boolean;
  onKeep: () => void;
  onDeleted: () => void;
}

export function DeleteSoundSheet({ sound, open, onKeep, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const format = useFormat();
  const showToast = useShowToast();
  const fallback = useSoundName(FIRST_SOUND_ID);
  const alarms = useSelector(selectAlarms).filter(({ soundId }) => soundId === sound.id);

  function confirm(): void {
    void deleteSound(runtime, sound.id);
    onDeleted();
    showToast({ message: t('sounds.deletion.done') });
  }

  return (
    <ConfirmSheet
      open={open}
      title={t('sounds.deletion.title')}
      message={t('sounds.deletion.body', { name: sound.name })}
      confirmLabel={t('common.delete')}
      onConfirm={confirm}
      onClose={onKeep}
    >
      {alarms.length > 0 && (
        <>
          <Text variant="label">
            {t('sounds.deletion.inUse', { count: alarms.length, fallback })}
          </Text>
          <RowGroup>
            {alarms.map((alarm) => (
              <GroupRow
                key={alarm.id}
                icon="alarm-outline"
                label={ringTitle({ kind: 'alarm', settings: alarm }, t)}
                value={format.clock(alarm)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </ConfirmSheet>
  );
}
