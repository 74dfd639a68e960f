import type { Copy } from '../../copy';

export const settings: Copy['settings'] = {
  backupAlarm: {
    title: 'Ten una alarma de respaldo',
    detail:
      'En las mañanas importantes, pon también el reloj del teléfono. Mira qué puede silenciar una alarma.',
  },
  test: {
    heading: 'Haz una prueba',
    mission: 'Misión de prueba',
    start: 'Alarma de prueba en 1 minuto',
    why: 'Suena igual que una alarma real',
    started: 'La alarma de prueba suena en un minuto',
    countdown: 'Suena en {{time}}',
    cancel: 'Cancelar la alarma de prueba',
    lockPhone: 'Bloquea el teléfono ahora para oírla como por la mañana.',
    keepOpen: 'Deja Morrowkin abierta: no se pudo programar una notificación para esta prueba.',
  },
  permissions: {
    heading: 'Permisos',
    notifications: 'Notificaciones',
    motion: 'Movimiento',
    granted: 'Permitido',
    askable: 'Aún sin permiso. Toca para darlo.',
    denied: 'Bloqueado. Toca para abrir los ajustes del sistema.',
    absent: 'Este dispositivo no tiene podómetro',
    unknown: 'Comprobando…',
    why: 'Las notificaciones hacen sonar tus alarmas con la app cerrada. El movimiento cuenta los pasos de la misión de caminar.',
    cannotOpen: 'No se pudo abrir. Busca Morrowkin en los ajustes del teléfono.',
  },
  snooze: {
    heading: 'Posponer por defecto',
    footnote: 'Las alarmas nuevas empiezan así. Las que ya tienes no cambian.',
  },
  appearance: {
    heading: 'Apariencia',
    theme: 'Tema',
    themes: {
      system: 'Sistema',
      day: 'Día',
      night: 'Noche',
    },
    language: 'Idioma',
    systemLanguage: 'Idioma del sistema',
  },
  version: 'Morrowkin {{version}}',
  privacy: 'Funciona sin conexión y sin cuenta.',
  silencers: {
    title: 'Alarma de respaldo',
    link: 'Qué puede silenciar una alarma',
    advice: '¿Vuelo, examen, primer día? Pon dos alarmas.',
    why: 'Morrowkin tiene menos privilegios que el reloj del sistema. Cuando una mañana importe de verdad, pon también ese.',
    causes: {
      alarmVolume: {
        title: 'Volumen bajo',
        detail:
          'Cerrada, la app suena con el volumen de alarma; abierta, con el multimedia. Sube los dos.',
      },
      doNotDisturb: {
        title: 'No molestar',
        detail: 'Permite las alarmas en No molestar y en el modo Descanso.',
      },
      forceStop: {
        title: 'Cierre forzado y ahorro de batería',
        detail:
          'Forzar el cierre cancela las alarmas hasta que vuelvas a abrir la app. Algunos ahorros de batería también: deja el uso de batería de Morrowkin sin restricciones.',
      },
      restart: {
        title: 'Un reinicio o la batería agotada',
        detail:
          'Nada suena con el teléfono apagado, ni tras un reinicio hasta que lo desbloquees. Las actualizaciones nocturnas también lo reinician.',
      },
      travel: {
        title: 'Otra zona horaria',
        detail: 'Abre Morrowkin al llegar para que las alarmas sigan la hora local.',
      },
      longAbsence: {
        title: 'Días sin abrir la app',
        detail:
          'Solo se pueden programar los próximos avisos. Al abrir la app se programan más, y una notificación te lo recuerda a tiempo.',
      },
      silentMode: {
        title: 'Modo Silencio',
        detail: 'Con el modo Silencio activado, la app cerrada no suena. Desactívalo por la noche.',
      },
      ringerVolume: {
        title: 'Volumen bajo',
        detail:
          'Cerrada, la app suena con el volumen del timbre; abierta, con el multimedia. Sube los dos.',
      },
      focus: {
        title: 'Modos de concentración',
        detail: 'Permite Morrowkin, o las notificaciones urgentes, en cada modo que uses de noche.',
      },
      otherDevice: {
        title: 'Un reloj o auriculares',
        detail:
          'Un Apple Watch puesto puede quedarse con la notificación, y los auriculares con el sonido.',
      },
      switchedOff: {
        title: 'La batería agotada',
        detail: 'Nada suena con el teléfono apagado. Cárgalo por la noche.',
      },
      closedTab: {
        title: 'Una pestaña cerrada',
        detail: 'En un navegador, las alarmas solo suenan con esta pestaña abierta.',
      },
      sleepingComputer: {
        title: 'Un equipo en reposo',
        detail: 'Nada suena con el equipo en reposo o con la tapa cerrada.',
      },
      mutedTab: {
        title: 'Sonido silenciado o bloqueado',
        detail:
          'Sube el volumen y haz clic en la página tras cargarla para que el navegador la deje sonar.',
      },
    },
  },
};
