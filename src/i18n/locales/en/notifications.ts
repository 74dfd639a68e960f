export const notifications = {
  ring: '{{time}} · Time to get up. Tap to start your mission.',
  followUp: '{{time}} · Still ringing. Only your mission stops it.',
  prompt: {
    title: 'Still awake?',
    body: 'Open Morrowkin and say so, or the alarm rings again in a minute.',
  },
  notice: {
    title: 'Open Morrowkin to keep your alarms armed',
    body: 'Your phone holds only a few rings at a time. Opening the app arms the next ones.',
  },
} as const;
