import type { Copy } from '../../copy';

export const greeting: Copy['greeting'] = {
  title: 'Buenos días',
  napTitle: 'Hola de nuevo',
  upAt: '{{time}} · Ya estás en pie',
  missionTime: 'Misión',
  snoozes: 'Pospuesta',
  seeReport: 'Ver informe',
  recheck: {
    title: '{{time}} · «¿Sigues en pie?»',
    detail: 'Responde en un minuto o la alarma volverá a sonar.',
  },
  dueSoon: {
    title_one: 'Otra alarma sonará en menos de una hora',
    title_other: '{{count}} alarmas más sonarán en menos de una hora',
    skip_one: 'Saltarla esta vez',
    skip_other: 'Saltarlas esta vez',
    skipped_one: 'Alarma saltada esta vez',
    skipped_other: '{{count}} alarmas saltadas esta vez',
  },
  rewards: {
    streak: 'Día {{days}} de tu racha',
    xp: '{{name}} ganó {{xp}} PX',
    newLevel: 'Subió al nivel {{level}}',
    newForm: 'Nueva forma en el nivel {{level}}',
    discovery: 'Nueva criatura',
    joined: '{{name}} se unió a ti',
    achievement: 'Logro',
  },
};
