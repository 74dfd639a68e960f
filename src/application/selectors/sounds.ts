import { FIRST_SOUND_ID, isBundledSoundId, type BundledSoundId } from '../../domain/sounds/bundled';
import type { Sound } from '../../domain/sounds/types';
import type { State } from '../state';
import { memoized } from './memoized';

export const selectImportedSounds = memoized(
  (state) => [state.sounds],
  (sounds): readonly Sound[] =>
    Object.values(sounds).sort((one, other) => one.name.localeCompare(other.name)),
);

/** What an id stands for. A ring can outlive its sound, and then has the first bundled one. */
export const selectSound = (state: State, id: string): Sound | BundledSoundId =>
  isBundledSoundId(id) ? id : (state.sounds[id] ?? FIRST_SOUND_ID);
