export const greeting = {
  title: 'Good morning',
  napTitle: 'Welcome back',
  upAt: 'Up at {{time}}',
  missionTime: 'Mission time',
  snoozes: 'Snoozes',
  seeReport: 'See report',
  recheck: {
    title: '“Still awake?” at {{time}}',
    detail: 'Answer within a minute, or the alarm rings again.',
  },
  dueSoon: {
    title_one: 'Another alarm rings within the hour',
    title_other: '{{count}} more alarms ring within the hour',
    skip_one: 'Skip it this time',
    skip_other: 'Skip them this time',
    skipped_one: 'Alarm skipped this time',
    skipped_other: '{{count}} alarms skipped this time',
  },
  rewards: {
    streak: 'Day {{days}} of your streak',
    xp: '{{name}} gained {{xp}} xp',
    newLevel: 'Reached level {{level}}',
    newForm: 'A new form at level {{level}}',
    discovery: 'New creature',
    joined: '{{name}} joined you',
    achievement: 'Achievement',
  },
} as const;
