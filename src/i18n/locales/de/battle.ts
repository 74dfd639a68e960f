import type { Copy } from '../../copy';

export const battle: Copy['battle'] = {
  opening: 'Ein wildes {{wild}} ist wach',
  advice: 'Wähle die Attacke, die {{element}} schlägt.',
  beats: 'schlägt {{element}}',
  hit: {
    strong: 'Volltreffer: {{damage}} Schaden!',
    plain: 'Treffer: {{damage}} Schaden',
    weak: 'Nur gestreift: {{damage}} Schaden',
  },
  reply: '{{move}} von {{wild}} kostet {{damage}}.',
  won: 'Gewonnen!',
  wonDetail: '{{wild}} macht ein Nickerchen.',
  lost: '{{lead}} ist eingenickt',
  lostDetail: 'Halb so wild. Gleich noch einmal.',
  rematch: 'Beide sind wieder munter',
  level: 'Lv. {{level}}',
  fighter: {
    lead: 'Dein {{name}}, Level {{level}}, {{element}}',
    wild: 'Wildes {{name}}, Level {{level}}, {{element}}',
  },
  hitPoints: '{{hp}} von {{maxHp}} Lebenspunkten',
  standing: '{{name}} hat noch {{hp}}.',
};
