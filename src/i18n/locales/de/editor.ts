import type { Copy } from '../../copy';

export const editor: Copy['editor'] = {
  editTitle: 'Wecker bearbeiten',
  time: {
    heading: 'Uhrzeit',
    hour: 'Stunde',
    minute: 'Minute',
    period: 'Vor- oder Nachmittag',
    type: 'Uhrzeit eintippen',
    turn: 'Rad verwenden',
  },
  repeat: { heading: 'Wiederholen' },
  label: {
    heading: 'Name',
    placeholder: 'Optional',
    length: '{{length}}/{{limit}}',
  },
  mission: { heading: 'Mission' },
  sound: {
    heading: 'Ton',
    volume: 'Lautstärke',
    vibrate: 'Vibration',
    silent: 'Mit Lautstärke 0 und ohne Vibration bleibt dieser Wecker bei geöffneter App stumm.',
  },
  snooze: {
    heading: 'Schlummern',
    allow: 'Schlummern erlauben',
    length: 'Dauer',
    limit: 'Maximale Anzahl',
  },
  extras: {
    heading: 'Weitere Optionen',
    summary: 'Datum, sanfter Start, „Noch wach?“',
    date: 'Datum',
    noDate: 'Kein festes Datum',
    datePrompt: 'Der Wecker klingelt einmal, am gewählten Tag.',
    fadeIn: 'Sanfter Start',
    fadeInDetail: 'Steigt bei geöffneter App bis zur gewählten Lautstärke an.',
    awakeCheckDetail:
      'Fragt nach der Mission und klingelt wieder, wenn du eine Minute lang nicht antwortest.',
    awakeCheckDelay: 'Fragen nach',
  },
  choice: '{{name}}: {{value}}',
  errors: {
    hour: 'Gib eine Stunde von {{min}} bis {{max}} ein.',
    minute: 'Gib Minuten von {{min}} bis {{max}} ein.',
    labelTooLong: 'Kürze den Namen auf höchstens {{limit}} Zeichen.',
    datePassed: 'Dieser Zeitpunkt ist schon vorbei. Wähle einen späteren.',
    invalid: 'Diese Einstellung lässt sich so nicht speichern. Wähle sie noch einmal.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Was du an diesem Wecker geändert hast, ist nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
