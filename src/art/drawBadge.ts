import type { AchievementId } from '../domain/achievements/catalog';
import { CANVAS } from './pen/paths';
import { put, recolored, type Drawing } from './pen/strokes';
import { badgeOf } from './badges/emblems';
import { frame } from './badges/frames';

/** Darkest first. */
const UNPAINTED = ['#5C493C', '#756152', '#847060', '#8E7A69', '#A5927F', '#B3A18F'];

/** The green channel is close enough to lightness to keep an emblem readable. */
const unpainted = (color: string): string =>
  UNPAINTED[Math.floor((parseInt(color.slice(3, 5), 16) / 256) * UNPAINTED.length)] ?? color;

export function drawBadge(id: AchievementId, unlocked: boolean): Drawing {
  const [family, metal, emblem] = badgeOf(id);
  const badge = put([frame(family, metal), emblem()], [CANVAS / 2, CANVAS / 2]);
  return unlocked ? badge : recolored(badge, unpainted);
}
