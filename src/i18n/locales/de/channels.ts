import type { Copy } from '../../copy';

export const channels: Copy['channels'] = {
  alarm: 'Wecker: {{sound}}',
  vibratingAlarm: 'Wecker: {{sound}}, mit Vibration',
  alarmPurpose:
    'Weckt dich, wenn Morrowkin geschlossen ist. Schaltest du das stumm, kannst du verschlafen.',
  messages: 'Erinnerungen',
  messagesPurpose:
    'Die Frage „Noch wach?“ und die Bitte, die App zu öffnen, damit deine Wecker gestellt bleiben.',
};
