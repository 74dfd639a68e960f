import { withEntities, withoutIds } from '../../domain/byId';
import { accept, refuse } from '../../domain/result';
import { FIRST_SOUND_ID } from '../../domain/sounds/bundled';
import { checkSoundName } from '../../domain/sounds/names';
import type { Sound } from '../../domain/sounds/types';
import type { SoundAction } from '../actions';
import type { State } from '../state';
import type { Handled } from './handled';

const put = (state: State, sound: Sound): Handled =>
  accept({ ...state, sounds: withEntities(state.sounds, [sound]) });

function rename(state: State, sound: Sound, text: string): Handled {
  const name = checkSoundName(text);
  return name.ok ? put(state, { ...sound, name: name.value }) : name;
}

function remove(state: State, { id }: Sound): Handled {
  const moved = Object.values(state.alarms)
    .filter((alarm) => alarm.soundId === id)
    .map((alarm) => ({ ...alarm, soundId: FIRST_SOUND_ID }));
  return accept({
    ...state,
    sounds: withoutIds(state.sounds, [id]),
    alarms: withEntities(state.alarms, moved),
  });
}

export function handleSounds(state: State, action: SoundAction): Handled {
  if (action.type === 'sounds/add') return put(state, action.sound);
  const sound = state.sounds[action.id];
  if (!sound) return refuse('notFound');
  switch (action.type) {
    case 'sounds/rename':
      return rename(state, sound, action.name);
    case 'sounds/delete':
      return remove(state, sound);
  }
}
