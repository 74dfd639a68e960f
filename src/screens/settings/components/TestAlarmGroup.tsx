import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../../components/common/GroupRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { deferred } from '../../../components/deferred';
import { SidePanel } from '../../../components/layout/SidePanel';
import { defaultMission } from '../../../domain/missions/catalog';
import type { Mission } from '../../../domain/missions/types';
import { describeMission } from '../../missions/describeMission';
import { missionIcon } from '../../missions/missionIcon';
import { useTestRing } from '../hooks/useTestRing';
import { TestAlarmRow } from './TestAlarmRow';

const MissionPicker = deferred(
  async () => (await import('../../missions/MissionPicker')).MissionPicker,
);

export function TestAlarmGroup(): ReactElement {
  const { t } = useTranslation();
  const ring = useTestRing();
  const [chosen, setChosen] = useState<Mission>(() => defaultMission());
  const [picking, setPicking] = useState(false);
  const mission = ring?.settings.mission ?? chosen;

  return (
    <>
      <RowGroup heading={t('settings.test.heading')}>
        <GroupRow
          icon={missionIcon(mission.type)}
          label={t('settings.test.mission')}
          detail={`${t(`missions.names.${mission.type}`)} · ${describeMission(mission, t)}`}
          onPress={ring ? undefined : () => setPicking(true)}
        />
        <TestAlarmRow mission={mission} />
      </RowGroup>
      <SidePanel open={picking} onClose={() => setPicking(false)}>
        <MissionPicker value={chosen} onChange={setChosen} onClose={() => setPicking(false)} />
      </SidePanel>
    </>
  );
}
