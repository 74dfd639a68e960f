import type { Copy } from '../../copy';

export const backup: Copy['backup'] = {
  heading: 'Deine Daten',
  footnote: 'Neues Handy? Hier sichern, dort wiederherstellen.',
  understood: 'Verstanden',
  waiting: 'Ein Wecker schlummert. Wiederherstellen und Löschen geht erst nach seiner Mission.',
  unexpected: 'Etwas ist schiefgelaufen. Starte die App neu und versuche es erneut.',
  sessionOpen: 'Ein Wecker wartet noch auf dich. Schließe zuerst seine Mission ab.',
  notWritten:
    'Die Datei ließ sich dort nicht speichern. Wähle einen anderen Ordner oder gib Speicher frei.',
  unreadable:
    'Einige Daten sind gerade nicht lesbar, die Datei wäre unvollständig. Starte die App neu und versuche es erneut.',
  save: {
    label: 'Sichern',
    detail: 'Alles in einer Datei',
    done: 'Sicherung gespeichert',
    failed: 'Keine Sicherung gespeichert',
    tooLarge:
      'Sie wäre größer als die erlaubten {{megabytes}} MB. Lösche ein paar importierte Töne und versuche es erneut.',
  },
  restore: {
    label: 'Wiederherstellen',
    detail: 'Aus einer Sicherung',
    title: 'Sicherung laden?',
    message: 'Stand: {{date}}, {{time}}. Sie enthält deine Einstellungen sowie:',
    holds: {
      alarms: 'Wecker',
      reports: 'Berichte',
      sounds: 'Importierte Töne',
      creatures: 'Wesen',
      achievements: 'Erfolge',
    },
    warning: 'Sie ersetzt alle jetzigen Daten.',
    confirm: 'Ersetzen und laden',
    done: 'Sicherung geladen',
    failed: 'Diese Datei lässt sich nicht laden',
    unchanged: 'Es wurde nichts geändert.',
    notWritten:
      'Die Sicherung ließ sich nicht übernehmen, alles bleibt, wie es war. Gib Speicher frei und versuche es erneut.',
    flaws: {
      empty: 'Die Datei ist leer. Falls sie in der Cloud liegt, lade sie erst ganz herunter.',
      foreign:
        'Das ist keine Sicherung von Morrowkin. Suche eine Datei, deren Name mit „morrowkin-backup“ beginnt.',
      cutShort:
        'Die Sicherung ist unvollständig oder unlesbar. Kopiere sie noch einmal oder wähle eine ältere.',
      damaged:
        'Ein Teil der Sicherung ist beschädigt. Kopiere sie noch einmal oder wähle eine ältere.',
      damagedPart:
        'Der Teil der Sicherung, der {{part}} enthält, ist beschädigt. Kopiere sie noch einmal oder wähle eine ältere.',
      newer:
        'Die Sicherung stammt aus einer neueren Version von Morrowkin. Aktualisiere die App und versuche es erneut.',
      tooLarge:
        'Die Datei hat über {{megabytes}} MB und ist damit größer als jede Sicherung von Morrowkin.',
      unreadable:
        'Die Datei ließ sich nicht öffnen. Speichere eine Kopie auf diesem Gerät und wähle diese.',
    },
  },
  export: {
    label: 'Berichte exportieren',
    detail: 'Als CSV-Datei für Tabellen',
    done_one: '{{amount}} Bericht exportiert',
    done_other: '{{amount}} Berichte exportiert',
    failed: 'Nichts exportiert',
    noReports: 'Es gibt noch keine Berichte. Der erste erscheint nach dem Aufwachen.',
  },
  erase: {
    label: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Deine Wecker, Berichte, Wesen, Erfolge, importierten Töne und Einstellungen sind dann endgültig weg, und nichts klingelt mehr. Gespeicherte Sicherungen bleiben, wo sie sind.',
    confirm: 'Alles löschen',
    done: 'Alle Daten gelöscht',
    incomplete: 'Es ließ sich nicht alles löschen. Versuche es erneut.',
  },
};
