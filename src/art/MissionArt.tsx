import { memo, type ReactElement } from 'react';
import type { MissionType } from '../domain/missions/types';
import { drawMission } from './drawMission';
import { drawnOnce } from './drawnOnce';
import { Picture } from './Picture';

interface Props {
  type: MissionType;
  size: number;
}

const draw = drawnOnce(drawMission);

export const MissionArt = memo(function MissionArt({ type, size }: Props): ReactElement {
  return <Picture drawing={draw(type)} size={size} />;
});
