import type { Copy } from '../../copy';

export const editor: Copy['editor'] = {
  editTitle: 'Editar alarma',
  time: {
    heading: 'Hora',
    hour: 'Hora',
    minute: 'Minuto',
    period: 'a. m. o p. m.',
    type: 'Escribir la hora',
    turn: 'Usar la rueda',
  },
  repeat: { heading: 'Repetir' },
  label: {
    heading: 'Nombre',
    placeholder: 'Opcional',
    length: '{{length}}/{{limit}}',
  },
  mission: { heading: 'Misión' },
  sound: {
    heading: 'Sonido',
    volume: 'Volumen',
    vibrate: 'Vibración',
    silent: 'Con el volumen a 0 y sin vibración, esta alarma no se oye con la app abierta.',
  },
  snooze: {
    heading: 'Posponer',
    allow: 'Permitir posponer',
    length: 'Duración',
    limit: 'Máximo de veces',
  },
  extras: {
    heading: 'Más opciones',
    summary: 'Fecha, volumen gradual, «¿Sigues en pie?»',
    date: 'Fecha',
    noDate: 'Sin fecha fija',
    datePrompt: 'La alarma suena una sola vez, el día que elijas.',
    fadeIn: 'Volumen gradual',
    fadeInDetail: 'Sube hasta el volumen elegido mientras la app está abierta.',
    awakeCheckDetail: 'Pregunta tras la misión y vuelve a sonar si no respondes en un minuto.',
    awakeCheckDelay: 'Preguntar tras',
  },
  choice: '{{name}}: {{value}}',
  errors: {
    hour: 'Escribe una hora entre {{min}} y {{max}}.',
    minute: 'Escribe los minutos, entre {{min}} y {{max}}.',
    labelTooLong: 'Acorta el nombre a {{limit}} caracteres como máximo.',
    datePassed: 'Esa fecha y hora ya pasaron. Elige un momento posterior.',
    invalid: 'Este ajuste no se puede guardar así. Elígelo de nuevo.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que cambiaste en esta alarma no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
