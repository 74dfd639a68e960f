import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askForMotion } from '../../../application/usecases/askForMotion';
import { askForNotifications } from '../../../application/usecases/askForNotifications';
import { restoreBackup, type RestoreRefusal } from '../../../application/usecases/restoreBackup';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { Text } from '../../../components/common/Text';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { needsMotionPermission } from '../../../domain/missions/fallback';
import { wallTimeIn } from '../../../domain/time/zone';
import { useFormat } from '../../../hooks/useFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { useShowToast } from '../../../hooks/useShowToast';
import type { Backup } from '../../../services/storage/backup/backupFile';
import { useAttempt } from '../hooks/useAttempt';
import { BackupContents } from './BackupContents';

interface Props {
  backup: Backup | null;
  onClose: () => void;
}

export function RestoreSheet({ backup, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const zone = useSelector((state) => state.phone.zone);
  const attempt = useAttempt<RestoreRefusal>(onClose);
  const made = wallTimeIn(backup?.createdAt ?? 0, zone);

  async function restore(): Promise<void> {
    if (!backup || !(await attempt.make(() => restoreBackup(runtime, backup)))) return;
    showToast({ message: t('backup.restore.done') });

    // On a new phone no alarm has been saved yet, so nothing has asked for these.
    const enabled = backup.alarms.filter((alarm) => alarm.enabled);
    if (enabled.length > 0) await askForNotifications(runtime);
    const walk = enabled.find(({ mission }) => needsMotionPermission(mission));
    if (walk) await askForMotion(runtime, walk.mission);
  }

  return (
    <ConfirmSheet
      open={backup !== null}
      onClose={attempt.close}
      title={t('backup.restore.title')}
      message={t('backup.restore.message', {
        date: format.date(made.date, 'dayMonthYear'),
        time: format.clock(made),
      })}
      confirmLabel={t('backup.restore.confirm')}
      onConfirm={restore}
      busy={attempt.busy}
    >
      {backup && <BackupContents backup={backup} />}
      <Text variant="label">{t('backup.restore.warning')}</Text>
      {attempt.refusal === 'sessionOpen' && <ErrorNote message={t('backup.sessionOpen')} />}
      {attempt.refusal === 'notWritten' && <ErrorNote message={t('backup.restore.notWritten')} />}
    </ConfirmSheet>
  );
}
