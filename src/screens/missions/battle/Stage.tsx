import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Combatant } from './Combatant';
import { Daybreak } from './Daybreak';
import { NamePlate } from './NamePlate';
import type { BattleScene } from './useBattle';

interface Props {
  scene: BattleScene;
}

const SMALLEST = { width: 240, height: 196 };
/** Where a creature's feet are in its picture. */
const FEET = 0.92;

export function Stage({ scene }: Props): ReactElement {
  const [{ width, height }, setSize] = useState(SMALLEST);
  const { lead, wild } = scene.battle;
  const near = Math.min(width * 0.5, height * 0.58);
  const far = near * 0.9;
  const roomy = height > 300;

  return (
    <Frame onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Daybreak width={width} height={height} light={1 - wild.hp / wild.maxHp} />
      <Combatant
        side="wild"
        scene={scene}
        size={far}
        style={{ left: width * 0.76 - far / 2, top: height * 0.56 - far * FEET }}
      />
      <Combatant
        side="lead"
        scene={scene}
        size={near}
        style={{ left: width * 0.24 - near / 2, top: height * 0.93 - near * FEET }}
      />
      <NamePlate side="wild" fighter={wild} roomy={roomy} />
      <NamePlate side="lead" fighter={lead} roomy={roomy} />
    </Frame>
  );
}

const Frame = styled.View`
  flex-grow: 1;
  min-height: ${SMALLEST.height}px;
  justify-content: space-between;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.hero}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
