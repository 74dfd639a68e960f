import type { Copy } from '../../copy';

export const wake: Copy['wake'] = {
  untitled: { alarm: 'Wecker', test: 'Testwecker', nap: 'Nickerchen', recheck: 'Noch wach?' },
  startMission: 'Mission starten',
  snooze: 'Schlummern',
  snoozesLeft_one: '{{minutes}} Min. · letztes Mal',
  snoozesLeft_other: '{{minutes}} Min. · noch {{count}}-mal',
  snoozeFailed:
    'Das Handy konnte das nächste Klingeln nicht planen, darum klingelt es weiter. Versuche es erneut.',
  keepOpen: 'Mitteilungen sind aus. Lass Morrowkin offen, sonst kann es nicht wieder klingeln.',
  alsoRinging: 'Klingelt auch: {{labels}}',
  recheck: 'Du hast auf „Noch wach?“ nicht geantwortet',
  announceRing: '{{title}} klingelt',
  mute: {
    quiet: 'Still, solange du dranbleibst',
    loud: 'Mach weiter, dann wird es still',
    early: 'Ersetzt das Klingeln um {{time}}',
  },
  leaveEarly: 'Mission verlassen',
  asking: {
    title: 'Noch wach?',
    body: 'bis es wieder klingelt',
    answer: 'Ich bin wach',
  },
};
