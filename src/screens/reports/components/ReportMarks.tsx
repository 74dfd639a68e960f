import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/common/Pill';
import type { WakeSession } from '../../../domain/wake/types';
import { marksOf } from '../logic/marks';

interface Props {
  report: WakeSession;
}

export function ReportMarks({ report }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {marksOf(report).map((mark) => (
        <Pill
          key={mark}
          label={t(`reports.marks.${mark}`)}
          tone={mark === 'missed' ? 'danger' : 'plain'}
        />
      ))}
    </>
  );
}
