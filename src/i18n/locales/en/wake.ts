export const wake = {
  untitled: { alarm: 'Alarm', test: 'Test alarm', nap: 'Nap', recheck: 'Still awake?' },
  startMission: 'Start mission',
  snooze: 'Snooze',
  snoozesLeft_one: '{{minutes}} min · last one',
  snoozesLeft_other: '{{minutes}} min · {{count}} left',
  snoozeFailed: 'The phone wouldn’t schedule the next ring, so this one keeps going. Try again.',
  keepOpen: 'Notifications are off. Keep Morrowkin open, or it can’t ring again.',
  alsoRinging: 'Also ringing: {{labels}}',
  recheck: 'You didn’t answer “Still awake?”',
  announceRing: '{{title}} is ringing',
  mute: {
    quiet: 'Quiet while you work',
    loud: 'Keep going to quiet it',
    early: 'Finish to clear the {{time}} ring',
  },
  leaveEarly: 'Leave the mission',
  asking: {
    title: 'Still awake?',
    body: 'until the alarm rings again',
    answer: 'I’m awake',
  },
} as const;
