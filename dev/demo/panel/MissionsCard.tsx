import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { selectWakeStage } from '../../../src/application/selectors/wake';
import { MissionArt } from '../../../src/art/MissionArt';
import { TappableCard } from '../../../src/components/common/Card';
import { Text } from '../../../src/components/common/Text';
import { defaultMission, MISSION_TYPES } from '../../../src/domain/missions/catalog';
import type { MissionType } from '../../../src/domain/missions/types';
import { TEST_DELAY_MS } from '../../../src/domain/wake/rules';
import { useRuntime } from '../../../src/hooks/useRuntime';
import { useSelector } from '../../../src/hooks/useSelector';
import { missions } from '../../../src/i18n/locales/en/missions';
import type { Desk } from '../desk/desk';
import { ControlRow, PanelCard } from './controls';

export function MissionsCard({ clock }: Pick<Desk, 'clock'>): ReactElement {
  const { store, services, settled } = useRuntime();
  const alarmed = useSelector((state) => ['ringing', 'mission'].includes(selectWakeStage(state)));

  async function ring(type: MissionType): Promise<void> {
    store.dispatch({ type: 'rings/test', id: services.newId(), mission: defaultMission(type) });
    await settled();
    clock.jumpTo(clock.now() + TEST_DELAY_MS);
  }

  return (
    <PanelCard heading="Ring a test alarm" aside={alarmed ? 'Finish this one first' : undefined}>
      <ControlRow>
        {MISSION_TYPES.map((type) => (
          <Choice key={type} disabled={alarmed} onPress={() => void ring(type)}>
            <MissionArt type={type} size={48} />
            <Text variant="caption" weight="semiBold">
              {missions.names[type]}
            </Text>
          </Choice>
        ))}
      </ControlRow>
    </PanelCard>
  );
}

const Choice = styled(TappableCard)`
  flex: 1 1 30%;
  align-items: center;
  padding: ${({ theme }) => theme.space.xs}px 0 ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;
