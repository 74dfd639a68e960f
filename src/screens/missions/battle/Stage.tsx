import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { useMissionLayout } from '../hooks/useMissionLayout';
import { Combatant } from './Combatant';
import { Daybreak } from './Daybreak';
import { Habitat } from './Habitat';
import { NamePlate } from './NamePlate';
import type { BattleScene } from './useBattle';

interface Props {
  scene: BattleScene;
}

/** Everything is placed in percent and nothing is measured, so the first frame is already right. */
export function Stage({ scene }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const { sideways, isCompact, controlsWidth } = useMissionLayout();
  const { lead, wild } = scene.battle;
  // The sky is slow to follow a blow, so it need not hold up the tap.
  const light = useDeferredValue(1 - wild.hp / wild.maxHp);
  const near = sideways
    ? Math.min(width * 0.18, height * 0.4)
    : Math.min(controlsWidth / 2, height * 0.24);
  const far = near * 0.9;

  return (
    <Frame>
      <Daybreak sunSize={near / 2} light={light} />
      <Habitat element={wild.species.element} />
      <Combatant side="wild" scene={scene} size={far} />
      <Combatant side="lead" scene={scene} size={near} />
      <NamePlate side="wild" fighter={wild} roomy={!isCompact} />
      <NamePlate side="lead" fighter={lead} roomy={!isCompact} />
    </Frame>
  );
}

const Frame = styled.View`
  flex-grow: 1;
  min-height: 208px;
  justify-content: space-between;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.hero}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
