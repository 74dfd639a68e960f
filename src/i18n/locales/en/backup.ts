export const backup = {
  heading: 'Your data',
  footnote: 'Moving to a new phone? Back up here, then restore there.',
  understood: 'Got it',
  waiting: 'An alarm is snoozed. Finish its mission before you restore or delete.',
  unexpected: 'Something went wrong. Reopen the app and try again.',
  sessionOpen: 'An alarm is still waiting for you. Finish its mission first.',
  notWritten: 'The file couldn’t be written there. Pick another folder or free up some storage.',
  unreadable:
    'Some of your data can’t be read right now, so the file would be incomplete. Reopen the app and try again.',
  save: {
    label: 'Back up',
    detail: 'Everything in one file',
    done: 'Backup saved',
    failed: 'No backup was saved',
    tooLarge:
      'It would be over the {{megabytes}} MB limit. Delete an imported sound or two and try again.',
  },
  restore: {
    label: 'Restore',
    detail: 'From a backup file',
    title: 'Restore this backup?',
    message: 'It was made on {{date}} at {{time}}, and holds your settings along with:',
    holds: {
      alarms: 'Alarms',
      reports: 'Reports',
      sounds: 'Imported sounds',
      creatures: 'Creatures',
      achievements: 'Achievements',
    },
    warning: 'It replaces everything that’s in Morrowkin now.',
    confirm: 'Replace and restore',
    done: 'Backup restored',
    failed: 'Can’t restore this file',
    unchanged: 'Nothing was changed.',
    notWritten:
      'The backup couldn’t be stored, so nothing was changed. Free up some storage and try again.',
    flaws: {
      empty: 'The file is empty. If it’s in a cloud folder, let it finish downloading first.',
      foreign:
        'It isn’t a Morrowkin backup. Look for a file whose name starts with “morrowkin-backup”.',
      cutShort: 'The backup is cut short or garbled. Copy it again, or pick an earlier one.',
      damaged: 'Part of the backup is damaged. Copy it again, or pick an earlier one.',
      damagedPart:
        'The backup is damaged where it holds your {{part}}. Copy it again, or pick an earlier one.',
      newer: 'A newer version of Morrowkin made this backup. Update the app, then try again.',
      tooLarge: 'The file is over {{megabytes}} MB, which is larger than any Morrowkin backup.',
      unreadable: 'The file couldn’t be opened. Save a copy on this device and pick that one.',
    },
  },
  export: {
    label: 'Export reports',
    detail: 'A CSV file for spreadsheets',
    done_one: '{{amount}} report exported',
    done_other: '{{amount}} reports exported',
    failed: 'Nothing was exported',
    noReports: 'There are no reports yet. Your first one appears after a wake-up.',
  },
  erase: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Your alarms, reports, creatures, achievements, imported sounds and settings will be gone for good, and nothing will ring. Backup files you saved stay where they are.',
    confirm: 'Delete everything',
    done: 'All data deleted',
    incomplete: 'Not everything could be deleted. Try again.',
  },
} as const;
