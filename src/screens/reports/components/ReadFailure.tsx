import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import type { ReportReading } from '../hooks/useReportsSince';

interface Props {
  reading: ReportReading;
}

export function ReadFailure({ reading }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (reading.status !== 'failed') return null;
  const action = { label: t('common.retry'), onPress: reading.retry };
  return <Banner tone="danger" message={t('reports.readFailed')} action={action} />;
}
