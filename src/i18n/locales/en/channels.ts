export const channels = {
  alarm: 'Alarm: {{sound}}',
  vibratingAlarm: 'Alarm: {{sound}}, with vibration',
  alarmPurpose: 'Wakes you while Morrowkin is closed. If you silence this, you can oversleep.',
  messages: 'Reminders',
  messagesPurpose: '“Still awake?” checks, and reminders to open the app so that alarms stay set.',
} as const;
