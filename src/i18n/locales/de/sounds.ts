import type { Copy } from '../../copy';

export const sounds: Copy['sounds'] = {
  title: 'Ton',
  bundled: 'Mitgeliefert',
  imported: 'Deine Töne',
  names: {
    daybreak: 'Morgenrot',
    dewdrops: 'Tautropfen',
    marimba: 'Marimba',
    belfry: 'Glockenturm',
    bugle: 'Signalhorn',
    klaxon: 'Sirene',
  },
  moods: {
    daybreak: 'Sanft',
    dewdrops: 'Leicht',
    marimba: 'Munter',
    belfry: 'Beharrlich',
    bugle: 'Schmetternd',
    klaxon: 'Unerträglich',
  },
  play: '{{name}} anhören',
  stop: '{{name}} stoppen',
  edit: '{{name}} umbenennen oder löschen',
  unplayable: 'Nicht abspielbar. Stattdessen klingelt {{fallback}}.',
  silentAlarm:
    'Die Lautstärke dieses Weckers ist 0. Hörproben laufen leise, damit du trotzdem wählen kannst.',
  closedApp:
    'Ist Morrowkin geschlossen, klingelt ein Wecker mit eigenem Ton zunächst mit {{fallback}}. Dein Ton übernimmt, sobald du die App öffnest.',
  import: 'Importieren',
  importHint: 'MP3, M4A, AAC, WAV, FLAC oder Ogg, bis {{megabytes}} MB und {{minutes}} Minuten',
  invitation: 'Wach mit einem Lied oder einer Stimme auf',
  added: 'Ton importiert',
  refusals: {
    tooLarge: '„{{name}}“ ist größer als {{megabytes}} MB. Wähle eine kleinere Datei.',
    tooLong: '„{{name}}“ ist länger als {{minutes}} Minuten. Wähle eine kürzere Datei.',
    empty: '„{{name}}“ ist leer. Liegt die Datei in einer Cloud, lade sie zuerst herunter.',
    notAudio:
      '„{{name}}“ ist keine Audiodatei, die Morrowkin nutzen kann. Wähle MP3, M4A, AAC, WAV, FLAC oder Ogg.',
    damaged:
      '„{{name}}“ ist beschädigt, oder dieses Gerät spielt das Format nicht ab. Versuche es mit einer anderen Kopie oder einer MP3.',
    notCopied:
      'Die Datei ließ sich nicht kopieren. Prüfe, ob sie heruntergeladen und genug Speicher frei ist, und versuche es erneut.',
    listUnreadable:
      'Deine Töne ließen sich nicht lesen, daher kann kein neuer gespeichert werden. Starte Morrowkin neu oder aktualisiere die App.',
  },
  editor: {
    title: 'Ton bearbeiten',
    name: 'Name',
    rename: 'Umbenennen',
    renamed: 'Ton umbenannt',
    delete: 'Ton löschen',
    nameEmpty: 'Gib dem Ton einen Namen.',
    nameTooLong: 'Verwende höchstens {{max}} Zeichen.',
  },
  deletion: {
    title: 'Diesen Ton löschen?',
    body: '„{{name}}“ wird aus Morrowkin entfernt. Deine Originaldatei bleibt, wo sie ist.',
    inUse_one: 'Dieser Wecker klingelt dann mit {{fallback}}:',
    inUse_other: 'Diese {{count}} Wecker klingeln dann mit {{fallback}}:',
    done: 'Ton gelöscht',
  },
};
