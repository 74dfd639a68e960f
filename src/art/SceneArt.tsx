import { memo, type ReactElement } from 'react';
import { drawnOnce } from './drawnOnce';
import { drawScene, type Scene } from './drawScene';
import { Picture } from './Picture';

interface Props {
  scene: Scene;
  size: number;
}

const draw = drawnOnce(drawScene);

export const SceneArt = memo(function SceneArt({ scene, size }: Props): ReactElement {
  return <Picture drawing={draw(scene)} size={size} />;
});
