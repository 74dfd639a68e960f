import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';
import type { Backup } from '../../../services/storage/backup/backupFile';
import { MAX_BACKUP_MEGABYTES } from '../../../services/storage/backup/limit';
import type { Problem } from '../components/ProblemSheet';
import { partOf } from '../logic/parts';

type FileTask = 'save' | 'restore' | 'export';

interface FileTasks {
  running: FileTask | null;
  problem: Problem | null;
  /** Checked, and waiting for the sleeper's word. */
  pickedBackup: Backup | null;
  run(task: FileTask): Promise<void>;
  dismiss(): void;
}

const LIMIT = { megabytes: MAX_BACKUP_MEGABYTES };

export function useFileTasks(): FileTasks {
  const { t } = useTranslation();
  const format = useFormat();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const [running, setRunning] = useState<FileTask | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);

  /** Each gives the words for what went wrong, if anything did. */
  const tasks: Record<FileTask, () => Promise<string | void>> = {
    async save() {
      const { saveBackup } = await import('../../../application/usecases/saveBackup');
      const result = await saveBackup(runtime);
      if (result.ok) return showToast({ message: t('backup.save.done') });
      const { code } = result.error;
      if (code === 'tooLarge') return t('backup.save.tooLarge', LIMIT);
      if (code !== 'cancelled') return t(`backup.${code}`);
    },
    async restore() {
      const { pickBackup } = await import('../../../application/usecases/pickBackup');
      const result = await pickBackup(runtime);
      if (result.ok) return setPickedBackup(result.value);
      const { code, field } = result.error;
      if (code === 'cancelled') return;
      const part = partOf(field);
      const cause = part
        ? t('backup.restore.flaws.damagedPart', { part: t(`storage.parts.${part}`) })
        : t(`backup.restore.flaws.${code}`, LIMIT);
      return `${cause} ${t('backup.restore.unchanged')}`;
    },
    async export() {
      const { exportReports } = await import('../../../application/usecases/exportReports');
      const result = await exportReports(runtime);
      if (result.ok) {
        const count = result.value;
        return showToast({
          message: t('backup.export.done', { count, amount: format.number(count) }),
        });
      }
      const { code } = result.error;
      if (code === 'noReports') return t('backup.export.noReports');
      if (code !== 'cancelled') return t(`backup.${code}`);
    },
  };

  return {
    running,
    problem,
    pickedBackup,
    async run(task) {
      if (running) return;
      setRunning(task);
      const message = await tasks[task]().catch(() => t('backup.unexpected'));
      setRunning(null);
      if (message) setProblem({ title: t(`backup.${task}.failed`), message });
    },
    dismiss() {
      setProblem(null);
      setPickedBackup(null);
    },
  };
}
