import type { Scenes } from '../scene';
import { onPhone, openTab, press } from '../steps';
import { LIVED_IN } from './setups';

const openSettings = openTab('Settings');

export const settings: Scenes = {
  settings: {
    setup: { notifications: 'granted', motion: 'denied' },
    steps: [openSettings],
    scrolls: true,
  },
  'settings-test-alarm': { steps: [openSettings, press('settings.test.start')] },
  'settings-language': { steps: [openSettings, press('settings.appearance.language')] },
  'settings-erase': { steps: [openSettings, press('backup.erase.label')] },
  'settings-restore': {
    setup: LIVED_IN,
    steps: [
      openSettings,
      press('backup.save.label'),
      onPhone(({ documents }) => documents.offer(documents.saved()[0].text)),
      press('backup.restore.label'),
    ],
    scrolls: true,
  },
  'settings-restore-refused': {
    tamper: (phone) => phone.documents.offer('Eggs, flour, milk'),
    steps: [openSettings, press('backup.restore.label')],
  },
  silencers: { steps: [press('alarms.backupAdvice')], scrolls: true },
  crashed: {
    steps: [
      onPhone(({ handset }) => Object.assign(handset, { regionalSettings: null })),
      openSettings,
    ],
    scrolls: true,
  },
};
