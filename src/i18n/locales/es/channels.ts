import type { Copy } from '../../copy';

export const channels: Copy['channels'] = {
  alarm: 'Alarma: {{sound}}',
  vibratingAlarm: 'Alarma: {{sound}}, con vibración',
  alarmPurpose:
    'Te despierta cuando Morrowkin está cerrada. Si la silencias, puede que no te despiertes.',
  messages: 'Recordatorios',
  messagesPurpose:
    'Avisos para comprobar que sigues en pie y para que abras la app y las alarmas sigan programadas.',
};
