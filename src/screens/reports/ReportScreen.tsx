import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectReportFor } from '../../application/selectors/reports';
import { BlankState } from '../../components/common/BlankState';
import { Page } from '../../components/layout/Page';
import { useSelector } from '../../hooks/useSelector';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useStackRoute } from '../../navigation/useStackRoute';
import { ReportDetail } from './components/ReportDetail';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useStackNavigation();
  const { sessionId } = useStackRoute('Report').params;
  const current = useSelector((state) => selectReportFor(state, sessionId));
  // A report that is deleted stays in view while its page slides away.
  const [atOpening] = useState(current);
  const report = current ?? atOpening;

  return (
    <Page title={t('reports.detail.title')} onBack={goBack} wide>
      {report ? (
        <ReportDetail report={report} onDeleted={goBack} />
      ) : (
        <BlankState
          title={t('reports.detail.gone.title')}
          message={t('reports.detail.gone.message')}
        />
      )}
    </Page>
  );
}
