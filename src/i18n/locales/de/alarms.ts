import type { Copy } from '../../copy';

export const alarms: Copy['alarms'] = {
  heading: 'Deine Wecker',
  dayAndTime: '{{day}}, {{time}}',
  ringsIn: 'Klingelt in {{span}}',
  timeLeft: 'übrig',
  alreadyUp: 'Ich bin schon auf',
  backupAdvice: 'Stell für wichtige Tage einen zweiten Wecker',
  laterRingsOnly:
    'Das gilt erst für spätere Weckzeiten. Der schlummernde Wecker braucht noch seine Mission.',
  next: {
    heading: 'Nächster Wecker',
    when: '{{day}} · in {{span}}',
    none: 'Alles still',
    noneDetail: 'Schalte einen Wecker ein, um geweckt zu werden.',
  },
  empty: {
    title: 'Noch keine Wecker',
    message: 'Wähle eine Uhrzeit und eine Mission. Es klingelt, bis die Mission geschafft ist.',
    create: 'Erstellen',
  },
  permission: {
    title: 'Mitteilungen sind aus',
    message: 'Wecker können nicht klingeln, solange Morrowkin zu oder der Bildschirm gesperrt ist.',
    allow: 'Mitteilungen erlauben',
  },
  days: {
    once: 'Einmal',
    everyDay: 'Täglich',
    weekends: 'Wochenende',
  },
  row: {
    editHint: 'Bearbeitet den Wecker',
    toggle: 'Wecker {{name}}',
    more: 'Mehr zu {{name}}',
    moreAction: 'Weitere Aktionen',
    notArmed: 'Nicht gestellt',
    skips: 'Fällt aus: {{dates}}',
    pausedUntil: 'Pausiert bis {{date}}',
  },
  actions: {
    all: 'Alle Wecker',
    openAll: 'Alle auslassen oder pausieren',
    alreadyUpDetail: 'Mach die Mission jetzt, dann klingelt es diesmal nicht',
    skip: 'Einmal auslassen',
    skipAllDetail: 'Das nächste Klingeln jedes aktiven Weckers',
    pause: 'Bis zu einem Datum pausieren',
    pauseDetail: 'Für den Urlaub oder ein paar freie Tage',
    pausePrompt: 'Wähle den ersten Tag, an dem es wieder klingeln soll.',
    resume: 'Fortsetzen',
    resumeDetail: 'Beendet Auslassen und Pausen',
    duplicate: 'Duplizieren',
  },
  done: {
    deleted: 'Wecker gelöscht',
    skipped: 'Einmal ausgelassen',
    skippedAll: 'Jeder Wecker setzt einmal aus',
    paused: 'Pausiert',
    resumed: 'Fortgesetzt',
    next: 'Nächstes Mal: {{when}}',
    saved: 'Wecker gespeichert',
  },
  refused: {
    limit: 'Du hast {{limit}} Wecker, mehr geht nicht. Lösche einen, um Platz zu schaffen.',
    outdated: 'Diese Weckzeit hat sich geändert oder ist vorbei. Es bleibt alles, wie es war.',
    settings:
      'Die Einstellungen ließen sich nicht öffnen. Erlaube Morrowkin Mitteilungen in den Systemeinstellungen.',
  },
  snooze: {
    title: 'Schlummert',
    detail: '{{name}} klingelt wieder um {{time}}',
    keepOpen: 'Lass Morrowkin offen. Ohne Mitteilungen klingelt es nur bei geöffneter App.',
  },
  pending: {
    ringsAt: 'Klingelt um {{time}}',
    cancelNap: 'Nickerchen abbrechen',
    cancelTest: 'Testwecker abbrechen',
    notArmed: 'Nicht gestellt. Lass Morrowkin offen, damit es klingeln kann.',
    asksAt: 'Die Frage kommt um {{time}}',
  },
  nap: {
    title: 'Mach ein Nickerchen',
    message: 'Es klingelt einmal und zählt nicht für deine Serie.',
    unit: 'Min.',
    until: 'bis {{time}}',
  },
};
