import type { Copy } from '../../copy';

export const sounds: Copy['sounds'] = {
  title: 'Sonido',
  bundled: 'Incluidos',
  imported: 'Tus sonidos',
  names: {
    daybreak: 'Amanecer',
    dewdrops: 'Rocío',
    marimba: 'Marimba',
    belfry: 'Campanario',
    bugle: 'Corneta',
    klaxon: 'Sirena',
  },
  moods: {
    daybreak: 'Suave',
    dewdrops: 'Ligero',
    marimba: 'Alegre',
    belfry: 'Insistente',
    bugle: 'Potente',
    klaxon: 'Insoportable',
  },
  play: 'Escuchar {{name}}',
  stop: 'Detener {{name}}',
  edit: 'Renombrar o eliminar {{name}}',
  unplayable: 'No se puede reproducir. Sonará {{fallback}}.',
  silentAlarm: 'El volumen de esta alarma es 0. Las muestras suenan bajito para que puedas elegir.',
  closedApp:
    'Con Morrowkin cerrada, una alarma con un sonido tuyo suena con {{fallback}}. El tuyo empieza cuando abres la app.',
  import: 'Importar',
  importHint: 'MP3, M4A, AAC, WAV, FLAC u Ogg, de hasta {{megabytes}} MB y {{minutes}} minutos',
  invitation: 'Despierta con una canción o una voz',
  added: 'Sonido importado',
  refusals: {
    tooLarge: '«{{name}}» ocupa más de {{megabytes}} MB. Elige un archivo más pequeño.',
    tooLong: '«{{name}}» dura más de {{minutes}} minutos. Elige uno más corto.',
    empty: '«{{name}}» está vacío. Si está en la nube, descárgalo primero.',
    notAudio:
      '«{{name}}» no es un archivo de audio que Morrowkin pueda usar. Elige un MP3, M4A, AAC, WAV, FLAC u Ogg.',
    damaged:
      '«{{name}}» está dañado o este dispositivo no reproduce su formato. Prueba con otra copia o con un MP3.',
    notCopied:
      'No se pudo copiar el archivo. Comprueba que esté descargado y que tengas espacio libre, y vuelve a intentarlo.',
    listUnreadable:
      'No se pudieron leer tus sonidos, así que no se puede guardar uno nuevo. Reinicia o actualiza Morrowkin y vuelve a intentarlo.',
  },
  editor: {
    title: 'Editar sonido',
    name: 'Nombre',
    rename: 'Renombrar',
    renamed: 'Sonido renombrado',
    delete: 'Eliminar sonido',
    nameEmpty: 'Ponle un nombre al sonido.',
    nameTooLong: 'Usa {{max}} caracteres como máximo.',
  },
  deletion: {
    title: '¿Eliminar este sonido?',
    body: '«{{name}}» se eliminará de Morrowkin. Tu archivo original se queda donde está.',
    inUse_one: 'Esta alarma pasará a sonar con {{fallback}}:',
    inUse_other: 'Estas {{count}} alarmas pasarán a sonar con {{fallback}}:',
    done: 'Sonido eliminado',
  },
};
