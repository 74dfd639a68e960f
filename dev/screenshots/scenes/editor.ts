import { MISSION_TYPES } from '../../../src/domain/missions/catalog';
import type { Scene, Scenes } from '../scene';
import { fill, flip, onPhone, press, pressTestId, raiseKeyboard, scrollTo } from '../steps';
import { LIVED_IN, LONGEST_LABEL } from './setups';

const create = press('common.newAlarm');
const unfold = [create, press('editor.extras.heading')];
const openMissions = [create, pressTestId('mission-field')];
const openSounds = [create, pressTestId('sound-field')];
const importSong = [
  ...openSounds,
  onPhone((phone) => phone.soundFiles.offer({ name: 'Blackbird at dawn.wav', durationSec: 94 })),
  press('sounds.import'),
];
const editSong = [...importSong, press('sounds.edit', { name: 'Blackbird at dawn' })];

const missionSettings = MISSION_TYPES.map((type): [string, Scene] => [
  `picker-${type}`,
  { steps: [...openMissions, press(`missions.names.${type}`)] },
]);

export const editor: Scenes = {
  'editor-new': { steps: [create] },
  'editor-existing': { setup: LIVED_IN, steps: [pressTestId('alarm-row')], scrolls: true },
  'editor-typed-time': {
    steps: [create, press('editor.time.type'), fill('editor.time.minute', '75'), raiseKeyboard],
  },
  'editor-label': { steps: [create, fill('editor.label.heading', LONGEST_LABEL), raiseKeyboard] },
  'editor-extras': { steps: [...unfold, flip('wake.untitled.recheck')], scrolls: true },
  'editor-date': { steps: [...unfold, press('editor.extras.date')] },
  'editor-discard': { steps: [create, fill('editor.label.heading', 'Gym'), press('common.close')] },
  'editor-no-room': {
    setup: { sample: { alarms: 30, mornings: 0 } },
    steps: [create, press('common.save')],
  },
  'editor-saved': { steps: [create, press('common.save')] },

  picker: { steps: openMissions, scrolls: true },
  ...Object.fromEntries(missionSettings),

  sounds: { steps: openSounds, scrolls: true },
  'sounds-imported': { steps: importSong, scrolls: true },
  'sounds-refused': {
    steps: [
      ...openSounds,
      onPhone((phone) => phone.soundFiles.offer({ name: 'Symphony.mp3', sizeBytes: 12_000_000 })),
      press('sounds.import'),
      scrollTo('sounds.import'),
    ],
  },
  'sounds-rename': { steps: [...editSong, fill('sounds.editor.name', 'Garden'), raiseKeyboard] },
  'sounds-delete': { steps: [...editSong, press('sounds.editor.delete')] },
};
