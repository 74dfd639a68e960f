import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../../components/common/FormCard';
import { deferred } from '../../../components/deferred';
import { SidePanel } from '../../../components/layout/SidePanel';
import type { Mission } from '../../../domain/missions/types';
import { useWarmUp } from '../../../hooks/useWarmUp';
import { describeMission } from '../../missions/describeMission';
import { missionIcon } from '../../missions/missionIcon';
import type { ChangeDraft } from '../hooks/useDraft';
import { ChoiceField } from './ChoiceField';

const MissionPicker = deferred(
  async () => (await import('../../missions/MissionPicker')).MissionPicker,
);
const WARM_UPS = [MissionPicker.preload];

interface Props {
  mission: Mission;
  error: string | null;
  onChange: ChangeDraft;
}

export const MissionCard = memo(function MissionCard({
  mission,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);
  useWarmUp(WARM_UPS);

  return (
    <FormCard heading={t('editor.mission.heading')} error={error}>
      <ChoiceField
        testID="mission-field"
        name={t('editor.mission.heading')}
        icon={missionIcon(mission.type)}
        value={t(`missions.names.${mission.type}`)}
        detail={describeMission(mission, t)}
        onPress={() => setPicking(true)}
      />
      <SidePanel open={picking} onClose={close}>
        <MissionPicker
          value={mission}
          onChange={(picked) => onChange({ mission: picked })}
          onClose={close}
        />
      </SidePanel>
    </FormCard>
  );
});
