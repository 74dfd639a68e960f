import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectOpenSessions } from '../../application/selectors/wake';
import { GroupRow } from '../../components/common/GroupRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useSelector } from '../../hooks/useSelector';
import { EraseSheet } from './components/EraseSheet';
import { ProblemSheet } from './components/ProblemSheet';
import { RestoreSheet } from './components/RestoreSheet';
import { useFileTasks } from './hooks/useFileTasks';

export function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const { running, problem, pickedBackup, run, dismiss } = useFileTasks();
  const [erasing, setErasing] = useState(false);
  const mustWait = useSelector((state) => selectOpenSessions(state).length > 0);

  return (
    <>
      <RowGroup
        heading={t('backup.heading')}
        footnote={t(mustWait ? 'backup.waiting' : 'backup.footnote')}
      >
        <GroupRow
          icon="archive-outline"
          label={t('backup.save.label')}
          detail={t('backup.save.detail')}
          busy={running === 'save'}
          onPress={() => run('save')}
        />
        <GroupRow
          icon="arrow-undo-outline"
          label={t('backup.restore.label')}
          detail={t('backup.restore.detail')}
          busy={running === 'restore'}
          disabled={mustWait}
          onPress={() => run('restore')}
        />
        <GroupRow
          icon="document-text-outline"
          label={t('backup.export.label')}
          detail={t('backup.export.detail')}
          busy={running === 'export'}
          onPress={() => run('export')}
        />
        <GroupRow
          icon="trash-outline"
          tone="danger"
          label={t('backup.erase.label')}
          disabled={mustWait}
          onPress={() => setErasing(true)}
        />
      </RowGroup>
      <ProblemSheet problem={problem} onClose={dismiss} />
      <RestoreSheet backup={pickedBackup} onClose={dismiss} />
      <EraseSheet open={erasing} onClose={() => setErasing(false)} />
    </>
  );
}
