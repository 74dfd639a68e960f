export const storage = {
  parts: {
    alarms: 'alarms',
    sounds: 'sounds',
    reports: 'reports',
    progress: 'progress',
    settings: 'settings',
  },
  unreadable: {
    title: 'Couldn’t read your {{parts}}',
    message: 'Nothing was erased, but changes there can’t be saved until it opens.',
  },
  newer: {
    title: 'Update Morrowkin',
    message: 'A newer version saved your {{parts}}. This one can’t show or change that data.',
  },
  damaged: {
    title: 'Some saved data was damaged',
    message:
      'Check your {{parts}}: something may be missing. All that could be read is still here.',
    action: 'Got it',
  },
  unsaved: {
    title: 'Your latest changes aren’t saved',
    message: 'They’ll be lost if the app closes. Free up some storage, then try again.',
  },
} as const;
