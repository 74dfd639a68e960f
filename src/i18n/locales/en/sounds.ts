export const sounds = {
  title: 'Sound',
  bundled: 'Built in',
  imported: 'Your sounds',
  names: {
    daybreak: 'Daybreak',
    dewdrops: 'Dewdrops',
    marimba: 'Marimba',
    belfry: 'Belfry',
    bugle: 'Bugle',
    klaxon: 'Klaxon',
  },
  moods: {
    daybreak: 'Gentle',
    dewdrops: 'Light',
    marimba: 'Lively',
    belfry: 'Insistent',
    bugle: 'Rousing',
    klaxon: 'Unbearable',
  },
  play: 'Play {{name}}',
  stop: 'Stop {{name}}',
  edit: 'Rename or delete {{name}}',
  unplayable: 'Can’t be played. {{fallback}} rings instead.',
  silentAlarm: 'This alarm’s volume is 0. Previews play quietly so that you can still choose.',
  closedApp:
    'While Morrowkin is closed, an alarm with your own sound rings with {{fallback}}. Yours takes over when you open the app.',
  import: 'Import',
  importHint: 'MP3, M4A, AAC, WAV, FLAC or Ogg, up to {{megabytes}} MB and {{minutes}} minutes',
  invitation: 'Wake up to a song or a voice',
  added: 'Sound imported',
  refusals: {
    tooLarge: '“{{name}}” is larger than {{megabytes}} MB. Choose a smaller file.',
    tooLong: '“{{name}}” is longer than {{minutes}} minutes. Choose a shorter one.',
    empty: '“{{name}}” is empty. If it’s in cloud storage, download it first.',
    notAudio:
      '“{{name}}” isn’t an audio file that Morrowkin can use. Choose an MP3, M4A, AAC, WAV, FLAC or Ogg file.',
    damaged:
      '“{{name}}” is damaged, or this device can’t play its format. Try another copy, or an MP3.',
    notCopied:
      'The file couldn’t be copied. Check that it’s downloaded and that you have free space, then try again.',
    listUnreadable:
      'Your saved sounds couldn’t be read, so a new one can’t be kept. Restart or update Morrowkin, then try again.',
  },
  editor: {
    title: 'Edit sound',
    name: 'Name',
    rename: 'Rename',
    renamed: 'Sound renamed',
    delete: 'Delete sound',
    nameEmpty: 'Give the sound a name.',
    nameTooLong: 'Use at most {{max}} characters.',
  },
  deletion: {
    title: 'Delete this sound?',
    body: '“{{name}}” will be removed from Morrowkin. Your original file stays where it is.',
    inUse_one: 'This alarm will ring with {{fallback}} instead:',
    inUse_other: 'These {{count}} alarms will ring with {{fallback}} instead:',
    done: 'Sound deleted',
  },
} as const;
