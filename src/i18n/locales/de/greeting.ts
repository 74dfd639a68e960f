import type { Copy } from '../../copy';

export const greeting: Copy['greeting'] = {
  title: 'Guten Morgen',
  napTitle: 'Willkommen zurück',
  upAt: 'Aufgestanden um {{time}}',
  missionTime: 'Mission',
  snoozes: 'Schlummern',
  seeReport: 'Bericht ansehen',
  recheck: {
    title: '„Noch wach?“ um {{time}}',
    detail: 'Antworte innerhalb einer Minute, sonst klingelt es wieder.',
  },
  dueSoon: {
    title_one: 'In der nächsten Stunde klingelt noch ein Wecker',
    title_other: 'In der nächsten Stunde klingeln noch {{count}} Wecker',
    skip_one: 'Diesmal auslassen',
    skip_other: 'Diesmal alle auslassen',
    skipped_one: 'Wecker diesmal ausgelassen',
    skipped_other: '{{count}} Wecker diesmal ausgelassen',
  },
  rewards: {
    streak: 'Tag {{days}} deiner Serie',
    xp: '{{name}} erhält {{xp}} EP',
    newLevel: 'Level {{level}} erreicht',
    newForm: 'Neue Gestalt auf Level {{level}}',
    discovery: 'Neues Wesen',
    joined: '{{name}} ist jetzt dabei',
    achievement: 'Erfolg',
  },
};
