import type { Copy } from '../../copy';

export const backup: Copy['backup'] = {
  heading: 'Tus datos',
  footnote: '¿Cambias de teléfono? Haz una copia aquí y restáurala allí.',
  understood: 'Entendido',
  waiting: 'Hay una alarma pospuesta. Termina su misión antes de restaurar o eliminar.',
  unexpected: 'Algo salió mal. Vuelve a abrir la app e inténtalo otra vez.',
  sessionOpen: 'Aún te espera una alarma. Termina primero su misión.',
  notWritten: 'No se pudo escribir el archivo ahí. Elige otra carpeta o libera algo de espacio.',
  unreadable:
    'Ahora no se pueden leer algunos datos y el archivo quedaría incompleto. Vuelve a abrir la app e inténtalo otra vez.',
  save: {
    label: 'Copia de seguridad',
    detail: 'Todo en un solo archivo',
    done: 'Copia guardada',
    failed: 'No se guardó la copia',
    tooLarge:
      'Superaría el límite de {{megabytes}} MB. Elimina algún sonido importado y vuelve a intentarlo.',
  },
  restore: {
    label: 'Restaurar',
    detail: 'Desde una copia de seguridad',
    title: '¿Restaurar esta copia?',
    message: 'Es del {{date}} ({{time}}) y contiene tus ajustes, además de:',
    holds: {
      alarms: 'Alarmas',
      reports: 'Informes',
      sounds: 'Sonidos importados',
      creatures: 'Criaturas',
      achievements: 'Logros',
    },
    warning: 'Reemplaza todo lo que hay ahora en Morrowkin.',
    confirm: 'Reemplazar y restaurar',
    done: 'Copia restaurada',
    failed: 'No se puede restaurar este archivo',
    unchanged: 'No se cambió nada.',
    notWritten:
      'No se pudo guardar su contenido, así que no se cambió nada. Libera algo de espacio y vuelve a intentarlo.',
    flaws: {
      empty: 'El archivo está vacío. Si está en la nube, espera a que termine de descargarse.',
      foreign:
        'No es una copia de Morrowkin. Busca un archivo cuyo nombre empiece por «morrowkin-backup».',
      cutShort:
        'La copia está incompleta o es ilegible. Vuelve a transferirla o elige una anterior.',
      damaged: 'Parte de la copia está dañada. Vuelve a transferirla o elige una anterior.',
      damagedPart:
        'La parte de la copia que contiene {{part}} está dañada. Vuelve a transferirla o elige una anterior.',
      newer:
        'La copia es de una versión más reciente de Morrowkin. Actualiza la app y vuelve a intentarlo.',
      tooLarge: 'El archivo supera los {{megabytes}} MB, más que cualquier copia de Morrowkin.',
      unreadable: 'No se pudo abrir el archivo. Guárdalo en este dispositivo y elígelo de nuevo.',
    },
  },
  export: {
    label: 'Exportar informes',
    detail: 'Un CSV para hojas de cálculo',
    done_one: '{{amount}} informe exportado',
    done_other: '{{amount}} informes exportados',
    failed: 'No se exportó nada',
    noReports: 'Aún no hay informes. El primero aparece después de un despertar.',
  },
  erase: {
    label: 'Eliminar todos los datos',
    title: '¿Eliminar todos los datos?',
    message:
      'Tus alarmas, informes, criaturas, logros, sonidos importados y ajustes se perderán para siempre, y no sonará nada. Las copias de seguridad que guardaste se quedan donde están.',
    confirm: 'Eliminarlo todo',
    done: 'Datos eliminados',
    incomplete: 'No se pudo eliminar todo. Vuelve a intentarlo.',
  },
};
