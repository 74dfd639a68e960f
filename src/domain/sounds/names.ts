import { accept, refuse, type Result } from '../result';
import { MAX_SOUND_NAME_LENGTH } from './limits';

export type NameRefusal = 'nameEmpty' | 'nameTooLong';

/** iOS hands over file names with each accent as a character of its own. */
const tidy = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

export function checkSoundName(text: string): Result<string, NameRefusal> {
  const name = tidy(text);
  if (name === '') return refuse('nameEmpty', 'name');
  if ([...name].length > MAX_SOUND_NAME_LENGTH) return refuse('nameTooLong', 'name');
  return accept(name);
}

/** The file's name without its extension, numbered if another sound already has it. */
export function nameForFile(fileName: string, takenNames: readonly string[]): string {
  const characters = [...(tidy(fileName.replace(/\.[a-z][a-z\d]{2,3}$/i, '')) || tidy(fileName))];
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? '' : ` (${copy})`;
    const name = tidy(characters.slice(0, MAX_SOUND_NAME_LENGTH - suffix.length).join('') + suffix);
    if (name !== '' && !takenNames.includes(name)) return name;
  }
}
