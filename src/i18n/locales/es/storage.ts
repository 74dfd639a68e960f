import type { Copy } from '../../copy';

export const storage: Copy['storage'] = {
  parts: {
    alarms: 'tus alarmas',
    sounds: 'tus sonidos',
    reports: 'tus informes',
    progress: 'tu progreso',
    settings: 'tus ajustes',
  },
  unreadable: {
    title: 'Morrowkin no pudo leer {{parts}}',
    message: 'No se borró nada, pero no podrás guardar cambios ahí hasta que se pueda abrir.',
  },
  newer: {
    title: 'Actualiza Morrowkin',
    message:
      'Una versión más reciente guardó {{parts}}. Esta no puede mostrar ni cambiar esos datos.',
  },
  damaged: {
    title: 'Algunos datos estaban dañados',
    message: 'Revisa {{parts}}: puede que falte algo. Todo lo que se pudo leer sigue aquí.',
    action: 'Entendido',
  },
  unsaved: {
    title: 'Tus últimos cambios no se guardaron',
    message: 'Se perderán si la app se cierra. Libera algo de espacio y vuelve a intentarlo.',
  },
};
