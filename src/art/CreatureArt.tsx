import { memo, type ReactElement } from 'react';
import { growthStage } from '../domain/creatures/growth';
import { speciesById } from '../domain/creatures/species';
import { drawCreature } from './drawCreature';
import { drawnOnce } from './drawnOnce';
import type { Pose } from './pen/face';
import { flipped } from './pen/paths';
import { reshaped, silhouetteOf } from './pen/strokes';
import { Picture } from './Picture';

interface Props {
  speciesId: string;
  level: number;
  size: number;
  pose?: Pose;
  silhouette?: boolean;
  facing?: 'left' | 'right';
}

const draw = drawnOnce(
  (speciesId: string, stage: 0 | 1 | 2, pose: Pose, silhouette: boolean, turned: boolean) => {
    const creature = drawCreature(speciesById(speciesId).id, stage, pose);
    const drawing = silhouette ? silhouetteOf(creature) : creature;
    return turned ? reshaped(drawing, flipped) : drawing;
  },
);

export const CreatureArt = memo(function CreatureArt({
  speciesId,
  level,
  size,
  pose = 'awake',
  silhouette = false,
  facing = 'right',
}: Props): ReactElement {
  const drawing = draw(speciesId, growthStage(level), pose, silhouette, facing === 'left');
  return <Picture drawing={drawing} size={size} />;
});
