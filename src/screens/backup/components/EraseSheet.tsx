import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseEverything, type EraseRefusal } from '../../../application/usecases/eraseEverything';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';
import { useAttempt } from '../hooks/useAttempt';

interface Props {
  open: boolean;
  onClose: () => void;
}

export function EraseSheet({ open, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const attempt = useAttempt<EraseRefusal>(onClose);

  async function erase(): Promise<void> {
    if (await attempt.make(() => eraseEverything(runtime))) {
      showToast({ message: t('backup.erase.done') });
    }
  }

  return (
    <ConfirmSheet
      open={open}
      onClose={attempt.close}
      title={t('backup.erase.title')}
      message={t('backup.erase.message')}
      confirmLabel={t('backup.erase.confirm')}
      onConfirm={erase}
      busy={attempt.busy}
    >
      {attempt.refusal === 'sessionOpen' && <ErrorNote message={t('backup.sessionOpen')} />}
      {attempt.refusal === 'incomplete' && <ErrorNote message={t('backup.erase.incomplete')} />}
    </ConfirmSheet>
  );
}
