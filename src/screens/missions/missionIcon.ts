import type { MissionType } from '../../domain/missions/types';

const ICONS = {
  arithmetic: 'calculator',
  colorTile: 'color-palette',
  numberOrder: 'keypad',
  walking: 'footsteps',
  shake: 'pulse',
  battle: 'paw',
} as const satisfies Record<MissionType, string>;

export const missionIcon = (type: MissionType): (typeof ICONS)[MissionType] => ICONS[type];
