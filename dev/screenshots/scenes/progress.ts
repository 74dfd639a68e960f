import { SECOND } from '../../../src/domain/time/units';
import type { Scenes } from '../scene';
import { answer, openTab, press, seekAndPress, wait } from '../steps';
import { LIVED_IN, ONE_QUESTION, ringing } from './setups';

const openProgress = openTab('Progress');
const lookAhead = [openProgress, press('progress.empty.action')];

export const progress: Scenes = {
  'progress-empty': { steps: [openProgress] },
  'progress-first-morning': {
    setup: ringing(ONE_QUESTION),
    steps: [
      press('wake.startMission'),
      answer('right'),
      wait(SECOND),
      press('greeting.seeReport'),
      press('common.back'),
      openProgress,
    ],
  },
  progress: { setup: LIVED_IN, steps: [openProgress], scrolls: true },
  creature: {
    setup: LIVED_IN,
    steps: [openProgress, seekAndPress('progress.number', { number: 1 })],
    scrolls: true,
  },
  'creature-undiscovered': {
    steps: [...lookAhead, seekAndPress('progress.number', { number: 2 })],
  },
  'achievement-unlocked': {
    setup: LIVED_IN,
    steps: [openProgress, seekAndPress('achievements.firstWake.title')],
  },
  'achievement-locked': { steps: [...lookAhead, seekAndPress('achievements.wakes10.title')] },
};
