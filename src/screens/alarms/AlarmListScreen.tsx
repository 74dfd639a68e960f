import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { selectAlarms } from '../../application/selectors/alarms';
import { deferred } from '../../components/deferred';
import { ListBesideDetail } from '../../components/layout/ListBesideDetail';
import { PageScroll } from '../../components/layout/PageScroll';
import { TabPage } from '../../components/layout/TabPage';
import { useSelector } from '../../hooks/useSelector';
import { AlarmRows } from './components/AlarmRows';
import { NoAlarms } from './components/NoAlarms';
import { RingOutlook } from './components/RingOutlook';
import { useAlarmSelection } from './hooks/useAlarmSelection';

const EditorPane = deferred(async () => (await import('../editor/AlarmEditorScreen')).EditorPane);

export function AlarmListScreen(): ReactElement {
  const hasAlarms = useSelector((state) => selectAlarms(state).length > 0);
  return (
    <TabPage tab="Alarms" scroll={!hasAlarms}>
      {hasAlarms ? (
        <Alarms />
      ) : (
        <>
          <RingOutlook hasAlarms={false} />
          <NoAlarms />
        </>
      )}
    </TabPage>
  );
}

function Alarms(): ReactElement {
  const [swiping, setSwiping] = useState(false);
  const { edit, pane } = useAlarmSelection();
  return (
    <ListBesideDetail
      list={
        <PageScroll scrollEnabled={!(swiping && Platform.OS === 'ios')}>
          <RingOutlook hasAlarms />
          <AlarmRows selectedId={pane?.alarmId ?? null} onEdit={edit} onSwiping={setSwiping} />
        </PageScroll>
      }
      detail={pane && <EditorPane {...pane} />}
    />
  );
}
