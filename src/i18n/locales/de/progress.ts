import type { Copy } from '../../copy';

export const progress: Copy['progress'] = {
  empty: {
    title: 'Noch kein Fortschritt',
    message:
      'Steh mit einer Mission auf und hol dir deinen ersten Erfolg. Gewinnst du einen Kampf, schlüpft etwas aus diesem Ei.',
    action: 'Sieh, was dich erwartet',
  },
  wakeUps: 'Geweckt',
  streak: 'Serie',
  bestStreak: 'Beste Serie',
  share: '{{done}} von {{total}}',
  egg: {
    title: 'Da regt sich was',
    message: 'Wach mit einem Kampf auf, dann schlüpft dein erstes Wesen.',
  },
  roster: 'Deine Wesen',
  lead: 'Führt an',
  makeLead: 'Nach vorn',
  makeLeadOf: 'Nach vorn: {{name}}',
  nowLeads: '{{name}} übernimmt deinen nächsten Kampf',
  experienceOf: 'Erfahrung von {{name}}',
  xp: '{{xp}} / {{needed}} EP',
  topLevel: 'Höchstes Level',
  catalog: 'Katalog',
  number: 'Nr. {{number}}',
  undiscovered: 'Unentdeckt',
  achievements: 'Erfolge',
  locked: 'Gesperrt',
  unlocked: 'Freigeschaltet',
  unlockedOn: 'Freigeschaltet am {{date}}',
  creature: {
    strangerTitle: 'Wer mag das sein?',
    strangerHint:
      'In jedem Kampf wartet ein wildes Wesen. Besiege dieses, wenn es auftaucht, und es schließt sich dir an.',
    joinedOn: 'Bei dir seit dem {{date}}',
    hitPoints: 'Basisleben',
    attack: 'Basisangriff',
    growth: 'Wachstum',
    formReached: 'Gestalt auf Level {{level}}, erreicht',
    formAhead: 'Gestalt auf Level {{level}}, noch nicht erreicht',
    moves: 'Attacken',
    matchUps: 'Im Kampf',
    strongAgainst: 'Stark gegen',
    weakAgainst: 'Schwach gegen',
  },
};
