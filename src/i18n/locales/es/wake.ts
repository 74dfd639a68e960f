import type { Copy } from '../../copy';

export const wake: Copy['wake'] = {
  untitled: {
    alarm: 'Alarma',
    test: 'Alarma de prueba',
    nap: 'Siesta',
    recheck: '¿Sigues en pie?',
  },
  startMission: 'Empezar misión',
  snooze: 'Posponer',
  snoozesLeft_one: '{{minutes}} min · última vez',
  snoozesLeft_other: '{{minutes}} min · quedan {{count}}',
  snoozeFailed:
    'El teléfono no pudo programar el siguiente aviso, así que sigue sonando. Inténtalo de nuevo.',
  keepOpen: 'Las notificaciones están desactivadas. Deja Morrowkin abierta o no volverá a sonar.',
  alsoRinging: 'También suena: {{labels}}',
  recheck: 'No respondiste a «¿Sigues en pie?»',
  announceRing: 'Está sonando: {{title}}',
  mute: {
    quiet: 'En silencio mientras avanzas',
    loud: 'Sigue para silenciarla',
    early: 'Termina para anular la de las {{time}}',
  },
  leaveEarly: 'Salir de la misión',
  asking: {
    title: '¿Sigues en pie?',
    body: 'para que vuelva a sonar',
    answer: 'Sigo en pie',
  },
};
