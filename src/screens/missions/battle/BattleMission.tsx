import { useDeferredValue, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { MissionFrame } from '../components/MissionFrame';
import { useMissionLayout } from '../hooks/useMissionLayout';
import type { MissionViewProps } from '../MissionViewProps';
import { Commentary } from './Commentary';
import { MoveButton } from './MoveButton';
import { Stage } from './Stage';
import { useBattle } from './useBattle';

export function BattleMission(props: MissionViewProps<'battle'>): ReactElement {
  const { isCompact } = useMissionLayout();
  const { scene, busy, play } = useBattle(props);
  const dimmed = useDeferredValue(busy);
  return (
    <MissionFrame anchor="bottom" prompt={<Stage scene={scene} />}>
      <Commentary scene={scene} />
      <Moves>
        {scene.battle.lead.moves.map((move) => (
          <MoveButton key={move.id} move={move} busy={dimmed} compact={isCompact} onPlay={play} />
        ))}
      </Moves>
    </MissionFrame>
  );
}

const Moves = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
`;
