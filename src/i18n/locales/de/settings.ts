import type { Copy } from '../../copy';

export const settings: Copy['settings'] = {
  backupAlarm: {
    title: 'Stell einen zweiten Wecker',
    detail:
      'Stell für wichtige Morgen auch die Uhr-App. Sieh nach, was einen Wecker verstummen lässt.',
  },
  test: {
    heading: 'Ausprobieren',
    mission: 'Testmission',
    start: 'Testwecker in 1 Minute',
    why: 'Klingelt wie ein echter Wecker',
    started: 'Der Testwecker klingelt in einer Minute',
    countdown: 'Klingelt in {{time}}',
    cancel: 'Testwecker abbrechen',
    lockPhone: 'Sperre jetzt dein Handy, um ihn wie am Morgen zu hören.',
    keepOpen: 'Lass Morrowkin geöffnet: Für diesen Test ließ sich keine Mitteilung planen.',
  },
  permissions: {
    heading: 'Berechtigungen',
    notifications: 'Mitteilungen',
    motion: 'Bewegung',
    granted: 'Erlaubt',
    askable: 'Noch nicht erlaubt. Zum Erlauben tippen.',
    denied: 'Blockiert. Tippe, um die Systemeinstellungen zu öffnen.',
    absent: 'Dieses Gerät hat keinen Schrittzähler',
    unknown: 'Wird geprüft …',
    why: 'Mitteilungen wecken dich bei geschlossener App. Mit Bewegung werden deine Schritte gezählt.',
    cannotOpen: 'Das ließ sich nicht öffnen. Suche Morrowkin in den Einstellungen deines Handys.',
  },
  snooze: {
    heading: 'Standard fürs Schlummern',
    footnote: 'Neue Wecker starten mit diesen Werten. Bestehende behalten ihre eigenen.',
  },
  appearance: {
    heading: 'Darstellung',
    theme: 'Design',
    themes: {
      system: 'System',
      day: 'Tag',
      night: 'Nacht',
    },
    language: 'Sprache',
    systemLanguage: 'Systemsprache',
  },
  version: 'Morrowkin {{version}}',
  privacy: 'Funktioniert offline und ohne Konto.',
  silencers: {
    title: 'Zweiter Wecker',
    link: 'Was Wecker verstummen lässt',
    advice: 'Flug, Prüfung, erster Tag? Stell zwei Wecker.',
    why: 'Morrowkin hat weniger Systemrechte als die eingebaute Uhr. Wenn es wirklich darauf ankommt, stell auch dort einen Wecker.',
    causes: {
      alarmVolume: {
        title: 'Lautstärke zu niedrig',
        detail:
          'Geschlossen klingelt die App mit der Weckerlautstärke, geöffnet mit der Medienlautstärke. Dreh beide auf.',
      },
      doNotDisturb: {
        title: 'Bitte nicht stören',
        detail: 'Lass Wecker bei „Bitte nicht stören“ und im Schlafenszeitmodus zu.',
      },
      forceStop: {
        title: 'Stopp erzwingen und Akkusparer',
        detail:
          'Ein erzwungener Stopp setzt alle Wecker aus, bis du die App wieder öffnest. Manche Akkusparer tun das auch: Stell die Akkunutzung von Morrowkin auf uneingeschränkt.',
      },
      restart: {
        title: 'Neustart oder leerer Akku',
        detail:
          'Ist das Handy aus, klingelt nichts, und nach einem Neustart erst nach dem Entsperren. Auch nächtliche Updates starten es neu.',
      },
      travel: {
        title: 'Eine neue Zeitzone',
        detail: 'Öffne Morrowkin nach der Ankunft einmal, damit die Wecker der Ortszeit folgen.',
      },
      longAbsence: {
        title: 'Tagelang nicht geöffnet',
        detail:
          'Nur die nächsten Weckzeiten lassen sich vorausplanen. Beim Öffnen kommen weitere dazu, und eine Mitteilung erinnert dich rechtzeitig.',
      },
      silentMode: {
        title: 'Stummmodus',
        detail: 'Im Stummmodus bleibt die geschlossene App lautlos. Schalte ihn für die Nacht aus.',
      },
      ringerVolume: {
        title: 'Lautstärke zu niedrig',
        detail:
          'Geschlossen klingelt die App mit der Klingeltonlautstärke, geöffnet mit der Medienlautstärke. Dreh beide auf.',
      },
      focus: {
        title: 'Fokus und Schlafen',
        detail:
          'Erlaube Morrowkin oder dringliche Mitteilungen in jedem Fokus, der nachts aktiv ist.',
      },
      otherDevice: {
        title: 'Uhr oder Kopfhörer',
        detail: 'Eine Apple Watch am Handgelenk kann die Mitteilung abfangen, Kopfhörer den Ton.',
      },
      switchedOff: {
        title: 'Ein leerer Akku',
        detail: 'Ist das Handy aus, klingelt nichts. Lade es über Nacht.',
      },
      closedTab: {
        title: 'Ein geschlossener Tab',
        detail: 'Im Browser klingeln Wecker nur, solange dieser Tab offen ist.',
      },
      sleepingComputer: {
        title: 'Ein Computer im Ruhezustand',
        detail: 'Im Ruhezustand oder bei geschlossenem Deckel klingelt nichts.',
      },
      mutedTab: {
        title: 'Stummer oder blockierter Ton',
        detail:
          'Dreh die Lautstärke auf und klicke nach dem Laden einmal auf die Seite, damit der Browser Ton zulässt.',
      },
    },
  },
};
