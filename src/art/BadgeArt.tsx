import { memo, type ReactElement } from 'react';
import type { AchievementId } from '../domain/achievements/catalog';
import { drawBadge } from './drawBadge';
import { drawnOnce } from './drawnOnce';
import { Picture } from './Picture';

interface Props {
  achievementId: AchievementId;
  unlocked: boolean;
  size: number;
}

const draw = drawnOnce(drawBadge);

export const BadgeArt = memo(function BadgeArt({
  achievementId,
  unlocked,
  size,
}: Props): ReactElement {
  return <Picture drawing={draw(achievementId, unlocked)} size={size} />;
});
