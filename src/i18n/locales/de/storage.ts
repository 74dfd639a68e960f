import type { Copy } from '../../copy';

export const storage: Copy['storage'] = {
  parts: {
    alarms: 'deine Wecker',
    sounds: 'deine Töne',
    reports: 'deine Berichte',
    progress: 'deinen Fortschritt',
    settings: 'deine Einstellungen',
  },
  unreadable: {
    title: 'Morrowkin konnte {{parts}} nicht lesen',
    message: 'Nichts wurde gelöscht. Änderungen daran lassen sich vorerst aber nicht speichern.',
  },
  newer: {
    title: 'Aktualisiere Morrowkin',
    message:
      'Eine neuere Version hat {{parts}} gespeichert. Diese kann die Daten weder zeigen noch ändern.',
  },
  damaged: {
    title: 'Einige Daten waren beschädigt',
    message: 'Prüfe {{parts}}: Vielleicht fehlt etwas. Alles, was lesbar war, ist noch da.',
    action: 'Verstanden',
  },
  unsaved: {
    title: 'Deine letzten Änderungen sind nicht gespeichert',
    message:
      'Sie gehen verloren, wenn die App beendet wird. Gib Speicher frei und versuche es erneut.',
  },
};
