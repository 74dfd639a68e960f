import type { Copy } from '../../copy';

export const tonight: Copy['tonight'] = {
  verdicts: {
    ready: 'Alles bereit',
    caution: 'Fast bereit',
    atRisk: 'Du könntest verschlafen',
    noAlarm: 'Kein Wecker gestellt',
  },
  advice: {
    ready: 'Was Morrowkin sehen kann, ist in Ordnung. Schlaf gut.',
    caution_one: 'Eine Sache ist vor dem Schlafen einen Blick wert.',
    caution_other: '{{count}} Dinge sind vor dem Schlafen einen Blick wert.',
    atRisk_one: 'Eine Sache solltest du vor dem Schlafen beheben.',
    atRisk_other: '{{count}} Dinge solltest du vor dem Schlafen beheben.',
    noAlarm: 'Am Morgen weckt dich nichts.',
  },
  ringsIn: 'in {{span}}',
  setAlarm: 'Wecker stellen',
  prompt: 'Dein nächster Wecker weckt dich vielleicht nicht. Zum Beheben tippen.',
  checked: 'Geprüft und in Ordnung',
  armedThrough: 'Gestellt bis {{date}}, {{time}}',
  allArmed: 'Das sind alle Weckzeiten, die du gestellt hast.',
  armMore: 'Bei jedem Öffnen stellt die App weitere.',
  unseen: {
    heading: 'Selbst anhören',
    play: 'Tontest abspielen',
    stop: 'Tontest beenden',
    failed: 'Der Ton dieses Weckers ließ sich nicht abspielen.',
    android:
      'Morrowkin sieht deine Lautstärke nicht. Hier hörst du die Medienlautstärke, beim Testwecker auf dem gesperrten Handy die Weckerlautstärke.',
    ios: 'Morrowkin sieht weder Stummmodus noch Lautstärke. Dieser Ton spielt auch im Stummmodus; den prüft ein Testwecker auf dem gesperrten Handy.',
    web: 'Morrowkin sieht weder die Lautstärke noch, ob der Ton stumm ist.',
  },
  concerns: {
    notificationsOff: {
      problem: 'Mitteilungen sind aus',
      effect: 'Wecker klingeln nur, solange Morrowkin geöffnet ist.',
      fix: 'Mitteilungen erlauben',
      cleared: 'Mitteilungen sind erlaubt',
    },
    notArmed: {
      problem: 'Das Handy hat die nächste Weckzeit abgelehnt',
      effect: 'Es klingelt nur, solange Morrowkin geöffnet ist.',
      fix: 'Erneut versuchen',
    },
    inexactAlarms: {
      problem: 'Exakte Wecker sind aus',
      effect: 'Android klingelt womöglich später, um Akku zu sparen.',
      fix: 'Exakte Wecker erlauben',
      cleared: 'Exakte Wecker sind erlaubt',
    },
    channelBlocked: {
      problem: 'Die Kategorie dieses Weckers ist blockiert',
      effect: 'Sie ist in den Systemeinstellungen ausgeschaltet.',
      fix: 'Wieder einschalten',
      cleared: 'Die Kategorie des Weckers ist an',
    },
    channelSilenced: {
      problem: 'Die Kategorie dieses Weckers ist lautlos',
      effect: 'Ihre Mitteilungen kommen ohne Ton.',
      fix: 'Ton einschalten',
      cleared: 'Die Kategorie des Weckers hat Ton',
    },
    doNotDisturb: {
      problem: '„Bitte nicht stören“ ist an',
      effect: 'Das kann diesen Wecker unterdrücken.',
      fix: 'Wecker zulassen',
      cleared: '„Bitte nicht stören“ ist gerade nicht im Weg',
    },
    soundsOff: {
      problem: 'Mitteilungstöne sind aus',
      effect: 'Bei geschlossener App bliebe der Wecker lautlos.',
      fix: 'Töne einschalten',
      cleared: 'Mitteilungstöne sind an',
    },
    alertsOff: {
      problem: 'Mitteilungen sind ausgeblendet',
      effect: 'Du hörst den Wecker, hast aber vielleicht nichts zum Antippen.',
      fix: 'Mitteilungen anzeigen',
      cleared: 'Mitteilungen werden angezeigt',
    },
    unanswered: {
      problem: 'Einige Einstellungen waren nicht lesbar',
      effect: 'Das Handy hat nicht verraten, wie es Mitteilungen zustellt.',
      fix: 'Erneut prüfen',
    },
    silentAlarm: {
      problem: 'Dein nächster Wecker ist stumm',
      effect: 'Die Lautstärke steht auf 0 und die Vibration ist aus.',
      fix: 'Wecker bearbeiten',
      cleared: 'Der Wecker hat Ton oder Vibration',
    },
    soundMissing: {
      problem: 'Die Tondatei des Weckers fehlt',
      effect: 'Stattdessen klingelt ein mitgelieferter Ton.',
      fix: 'Anderen Ton wählen',
      cleared: 'Die Tondatei ist vorhanden',
    },
    motionDenied: {
      problem: 'Schritte lassen sich nicht zählen',
      effect: 'Ohne die Berechtigung für Bewegung schüttelst du das Handy, statt zu gehen.',
      fix: 'Bewegung erlauben',
      cleared: 'Schritte lassen sich zählen',
    },
    noStepCounter: {
      problem: 'Dieses Gerät hat keinen Schrittzähler',
      effect: 'Statt zu gehen, bekommst du eine andere Mission.',
      fix: 'Andere Mission wählen',
    },
  },
};
