import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectReportFor, selectReports } from '../../application/selectors/reports';
import { Segments } from '../../components/common/Segments';
import { deferred } from '../../components/deferred';
import { ListBesideDetail } from '../../components/layout/ListBesideDetail';
import { PageScroll } from '../../components/layout/PageScroll';
import { TabPage } from '../../components/layout/TabPage';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSelector } from '../../hooks/useSelector';
import { useWarmUp } from '../../hooks/useWarmUp';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { StorageNotices } from '../backup/StorageNotices';
import { ReportDetail } from './components/ReportDetail';
import { ReportList } from './components/ReportList';

const VIEWS = ['mornings', 'trends'] as const;
const Trends = deferred(async () => (await import('./components/Trends')).Trends);
const WARM_UPS = [Trends.preload];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('mornings');
  const showsDetail = useLayoutSize().isSplit && view === 'mornings';
  const [pickedId, setPickedId] = useState('');
  const shown = useSelector(
    (state) =>
      selectReportFor(state, pickedId) ?? selectReportFor(state, selectReports(state)[0]?.id ?? ''),
  );
  useWarmUp(WARM_UPS, shown !== null);

  const open = useCallback(
    (sessionId: string) =>
      showsDetail ? setPickedId(sessionId) : navigation.navigate('Report', { sessionId }),
    [showsDetail, navigation],
  );

  const header = (
    <Header>
      <StorageNotices />
      {shown && (
        <Segments
          label={t('reports.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`reports.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </Header>
  );

  return (
    <TabPage tab="Reports" scroll={false}>
      <ListBesideDetail
        list={
          <ReportList
            header={header}
            instead={shown && view === 'trends' ? <Trends onOpen={open} /> : null}
            selectedId={showsDetail ? shown?.id : undefined}
            onOpen={open}
          />
        }
        detail={
          showsDetail &&
          shown && (
            <PageScroll key={shown.id}>
              <ReportDetail report={shown} />
            </PageScroll>
          )
        }
      />
    </TabPage>
  );
}

const Header = styled.View`
  gap: ${({ theme }) => theme.space.md}px;
`;
