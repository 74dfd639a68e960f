import type {
  AttemptFailure,
  BattleVictory,
  MissionConfigs,
  MissionType,
} from '../../domain/missions/types';

export type MissionMode = 'wake' | 'preview';

/** What the runner hands to every mission's view. The callbacks keep their identity. */
export interface MissionViewProps<Type extends MissionType = MissionType> {
  config: MissionConfigs[Type];
  mode: MissionMode;
  /** A key, tile, number or move, or a counted step or shake. */
  onInteract: () => void;
  onFail: (failure: AttemptFailure) => void;
  onComplete: (victory?: BattleVictory) => void;
}
