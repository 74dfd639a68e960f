import type { Copy } from '../../copy';

export const tonight: Copy['tonight'] = {
  verdicts: {
    ready: 'Todo listo',
    caution: 'Casi listo',
    atRisk: 'Puede que la alarma no te despierte',
    noAlarm: 'No hay ninguna alarma puesta',
  },
  advice: {
    ready: 'Todo lo que Morrowkin puede ver está en orden. Que descanses.',
    caution_one: 'Conviene revisar una cosa antes de dormir.',
    caution_other: 'Conviene revisar {{count}} cosas antes de dormir.',
    atRisk_one: 'Hay una cosa que arreglar antes de dormir.',
    atRisk_other: 'Hay {{count}} cosas que arreglar antes de dormir.',
    noAlarm: 'Nada te despertará por la mañana.',
  },
  ringsIn: 'en {{span}}',
  setAlarm: 'Poner una alarma',
  prompt: 'Puede que tu próxima alarma no te despierte. Toca para arreglarlo.',
  checked: 'Comprobado y en orden',
  armedThrough: 'Programadas hasta el {{date}}, {{time}}',
  allArmed: 'Son todas las alarmas que has puesto.',
  armMore: 'Cada vez que abres la app, se programan más.',
  unseen: {
    heading: 'Compruébalo de oído',
    play: 'Probar el sonido',
    stop: 'Detener la prueba',
    failed: 'No se pudo reproducir el sonido de esta alarma.',
    android:
      'Morrowkin no puede ver el volumen. Esto suena con el multimedia; una alarma de prueba con el teléfono bloqueado comprueba el de alarma.',
    ios: 'Morrowkin no puede ver el modo Silencio ni el volumen. Esto suena incluso en silencio; una alarma de prueba con el teléfono bloqueado lo comprueba.',
    web: 'Morrowkin no puede ver el volumen ni si el sonido está silenciado.',
  },
  concerns: {
    notificationsOff: {
      problem: 'Notificaciones desactivadas',
      effect: 'Las alarmas solo suenan con Morrowkin abierta.',
      fix: 'Permitir notificaciones',
      cleared: 'Notificaciones permitidas',
    },
    notArmed: {
      problem: 'El teléfono rechazó tu próxima alarma',
      effect: 'Solo sonará con Morrowkin abierta.',
      fix: 'Reintentar',
    },
    inexactAlarms: {
      problem: 'Las alarmas exactas están desactivadas',
      effect: 'Android puede retrasarlas para ahorrar batería.',
      fix: 'Permitir alarmas exactas',
      cleared: 'Alarmas exactas permitidas',
    },
    channelBlocked: {
      problem: 'Las notificaciones de esta alarma están bloqueadas',
      effect: 'Su categoría está desactivada en los ajustes del sistema.',
      fix: 'Desbloquearlas',
      cleared: 'La categoría de la alarma está activada',
    },
    channelSilenced: {
      problem: 'Las notificaciones de esta alarma están en silencio',
      effect: 'Su categoría está configurada sin sonido.',
      fix: 'Activar su sonido',
      cleared: 'La categoría de la alarma tiene sonido',
    },
    doNotDisturb: {
      problem: 'No molestar está activado',
      effect: 'Puede impedir que suene esta alarma.',
      fix: 'Permitir las alarmas',
      cleared: 'No molestar no interfiere ahora mismo',
    },
    soundsOff: {
      problem: 'Los sonidos de notificación están desactivados',
      effect: 'Con la app cerrada, la alarma llegaría sin sonido.',
      fix: 'Activar los sonidos',
      cleared: 'Sonidos de notificación activados',
    },
    alertsOff: {
      problem: 'Las notificaciones están ocultas',
      effect: 'Puede que oigas la alarma y no tengas dónde tocar.',
      fix: 'Mostrar notificaciones',
      cleared: 'Las notificaciones se muestran',
    },
    unanswered: {
      problem: 'No se pudieron leer algunos ajustes',
      effect: 'El teléfono no indicó cómo entregará las notificaciones.',
      fix: 'Volver a comprobar',
    },
    silentAlarm: {
      problem: 'Tu próxima alarma está en silencio',
      effect: 'Tiene el volumen a 0 y la vibración desactivada.',
      fix: 'Editar la alarma',
      cleared: 'La alarma tiene sonido o vibración',
    },
    soundMissing: {
      problem: 'Falta el archivo de sonido de la alarma',
      effect: 'En su lugar sonará uno de los sonidos incluidos.',
      fix: 'Elegir otro sonido',
      cleared: 'El archivo de sonido está en su sitio',
    },
    motionDenied: {
      problem: 'No se pueden contar los pasos',
      effect: 'Sin permiso de movimiento, agitarás el teléfono en vez de caminar.',
      fix: 'Permitir movimiento',
      cleared: 'Se pueden contar los pasos',
    },
    noStepCounter: {
      problem: 'Este dispositivo no tiene podómetro',
      effect: 'Tendrás otra misión en vez de caminar.',
      fix: 'Elegir otra misión',
    },
  },
};
