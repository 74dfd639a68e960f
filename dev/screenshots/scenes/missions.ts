import { defaultMission } from '../../../src/domain/missions/catalog';
import type { Mission } from '../../../src/domain/missions/types';
import { SECOND } from '../../../src/domain/time/units';
import { atNight, type Scene, type Step } from '../scene';
import { answer, fight, onPhone, press, pressNamed, pressTestId, strike, wait } from '../steps';
import { ringing, WORK } from './setups';

const start = press('wake.startMission');

const playing = (mission: Mission, ...steps: Step[]): Scene => ({
  setup: ringing({ mission }),
  steps: [start, ...steps],
  scrolls: true,
});

const previewShake = [
  press('common.newAlarm'),
  pressTestId('mission-field'),
  press('missions.names.shake'),
  press('missions.preview.title'),
];

export const missions = atNight({
  arithmetic: playing(defaultMission('arithmetic'), answer('right'), pressNamed('1')),
  'arithmetic-wrong': playing(
    { type: 'arithmetic', config: { difficulty: 'hard', questionCount: 10 } },
    answer('wrong'),
  ),
  tiles: playing(defaultMission('colorTile')),
  'tiles-stuck': playing(
    { type: 'colorTile', config: { gridSize: 6, rounds: 10 } },
    wait(46 * SECOND),
  ),
  numbers: playing(defaultMission('numberOrder'), pressNamed('1'), pressNamed('2')),
  'numbers-wrong': playing({ type: 'numberOrder', config: { count: 25 } }, pressNamed('4')),
  walking: playing(
    defaultMission('walking'),
    onPhone((phone) => phone.motion.walk(19)),
  ),
  shake: playing(
    defaultMission('shake'),
    onPhone((phone) => phone.motion.shake(12)),
  ),
  'shake-fallback': {
    setup: { ...ringing({ mission: defaultMission('walking') }), motion: 'denied' },
    steps: [start],
  },
  'arithmetic-fallback': {
    setup: { ...ringing({ mission: defaultMission('shake') }), accelerometer: false },
    steps: [start],
  },
  battle: playing(defaultMission('battle')),
  'battle-hit': {
    setup: {
      ...ringing({ mission: defaultMission('battle') }),
      sample: { alarms: 0, mornings: 70 },
    },
    steps: [start, strike('best'), wait(SECOND), strike('best'), wait(SECOND)],
  },
  'battle-won': playing({ type: 'battle', config: { difficulty: 'easy' } }, fight('best')),
  'battle-lost': playing({ type: 'battle', config: { difficulty: 'hard' } }, fight('worst')),
  'already-up': { setup: { alarms: [WORK] }, steps: [press('alarms.alreadyUp')] },
  preview: { steps: previewShake },
  'preview-done': {
    steps: [...previewShake, onPhone((phone) => phone.motion.shake(30)), wait(SECOND)],
  },
});
