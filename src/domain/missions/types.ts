export interface MissionConfigs {
  arithmetic: { difficulty: 'easy' | 'medium' | 'hard'; questionCount: number };
  colorTile: { gridSize: number; rounds: number };
  numberOrder: { count: number };
  walking: { steps: number };
  shake: { shakes: number };
  battle: { difficulty: 'easy' | 'normal' | 'hard' };
}

export type MissionType = keyof MissionConfigs;

/** A mission with the settings that belong to it. */
export type Mission<Type extends MissionType = MissionType> = {
  [Each in Type]: { type: Each; config: MissionConfigs[Each] };
}[Type];

/** Why a mission gave way to another. */
export type SwapReason =
  'noPedometer' | 'motionDenied' | 'noAccelerometer' | 'cannotDo' | 'crashed';

export type AttemptFailure = 'wrongAnswer' | 'wrongTile' | 'wrongNumber' | 'battleLost';

export interface BattleVictory {
  leadSpeciesId: string;
  wildSpeciesId: string;
  difficulty: MissionConfigs['battle']['difficulty'];
}

/** What was really played, after any fallback. */
export interface MissionResult {
  type: MissionType;
  victory?: BattleVictory;
}
