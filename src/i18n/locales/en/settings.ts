export const settings = {
  backupAlarm: {
    title: 'Keep a backup alarm',
    detail:
      'For important mornings, set your phone’s own clock too. See what can silence an alarm.',
  },
  test: {
    heading: 'Try it out',
    mission: 'Test mission',
    start: 'Test alarm in 1 minute',
    why: 'Rings just like a real alarm',
    started: 'The test alarm rings in one minute',
    countdown: 'Rings in {{time}}',
    cancel: 'Cancel the test alarm',
    lockPhone: 'Lock your phone now to hear it as you would in the morning.',
    keepOpen: 'Keep Morrowkin open: no notification could be set for this test.',
  },
  permissions: {
    heading: 'Permissions',
    notifications: 'Notifications',
    motion: 'Motion',
    granted: 'Allowed',
    askable: 'Not allowed yet. Tap to allow.',
    denied: 'Blocked. Tap to open system settings.',
    absent: 'This device has no step counter',
    unknown: 'Checking…',
    why: 'Notifications ring your alarms while the app is closed. Motion counts steps for the Walking mission.',
    cannotOpen: 'That didn’t open. Look for Morrowkin in your phone’s settings.',
  },
  snooze: {
    heading: 'Default snooze',
    footnote: 'New alarms start with these. The ones you have keep their own.',
  },
  appearance: {
    heading: 'Appearance',
    theme: 'Theme',
    themes: {
      system: 'System',
      day: 'Day',
      night: 'Night',
    },
    language: 'Language',
    systemLanguage: 'System language',
  },
  version: 'Morrowkin {{version}}',
  privacy: 'Works offline, with no account.',
  silencers: {
    title: 'Backup alarm',
    link: 'What can silence an alarm',
    advice: 'Flight, exam, first day? Set two alarms.',
    why: 'Morrowkin has fewer system privileges than the built-in clock. When a morning really matters, set that one too.',
    causes: {
      alarmVolume: {
        title: 'Volume turned down',
        detail:
          'A closed app rings at the alarm volume, an open one at the media volume. Keep both up.',
      },
      doNotDisturb: {
        title: 'Do Not Disturb',
        detail: 'Let alarms through in Do Not Disturb and in Bedtime mode.',
      },
      forceStop: {
        title: 'Force stop and battery savers',
        detail:
          'A force stop cancels every alarm until you open the app again. Some battery savers do the same, so set Morrowkin’s battery use to unrestricted.',
      },
      restart: {
        title: 'A restart or an empty battery',
        detail:
          'Nothing rings while the phone is off, or after a restart until you unlock it. Overnight updates restart it too.',
      },
      travel: {
        title: 'A new time zone',
        detail: 'Open Morrowkin once after you arrive, so that alarms follow the local time.',
      },
      longAbsence: {
        title: 'Days without opening the app',
        detail:
          'Only the next few rings can be armed ahead. Opening the app arms more, and a notification reminds you in time.',
      },
      silentMode: {
        title: 'Silent mode',
        detail:
          'With the silent switch on, a closed app makes no sound. Switch it off for the night.',
      },
      ringerVolume: {
        title: 'Volume turned down',
        detail:
          'A closed app rings at the ringtone volume, an open one at the media volume. Keep both up.',
      },
      focus: {
        title: 'Focus and Sleep',
        detail:
          'Allow Morrowkin, or Time Sensitive notifications, in every Focus that is on at night.',
      },
      otherDevice: {
        title: 'A watch or headphones',
        detail: 'An Apple Watch on your wrist can take the notification, and headphones the sound.',
      },
      switchedOff: {
        title: 'An empty battery',
        detail: 'Nothing rings while the phone is off. Charge it overnight.',
      },
      closedTab: {
        title: 'A closed tab',
        detail: 'In a browser, alarms ring only while this tab is open.',
      },
      sleepingComputer: {
        title: 'A sleeping computer',
        detail: 'Nothing rings while the computer sleeps or its lid is closed.',
      },
      mutedTab: {
        title: 'Muted or blocked sound',
        detail:
          'Keep the volume up, and click the page once after loading it so that the browser lets it play.',
      },
    },
  },
} as const;
