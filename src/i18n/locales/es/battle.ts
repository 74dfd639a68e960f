import type { Copy } from '../../copy';

export const battle: Copy['battle'] = {
  opening: 'Un {{wild}} salvaje madruga',
  advice: 'Toca el ataque que vence a {{element}}.',
  beats: 'vence a {{element}}',
  hit: {
    strong: '¡Un golpazo de {{damage}}!',
    plain: 'Un golpe normal de {{damage}}',
    weak: 'Un golpecito de {{damage}}',
  },
  reply: '{{wild}} quita {{damage}} con {{move}}.',
  won: '¡Ganaste!',
  wonDetail: '{{wild}} se echa una siesta.',
  lost: '{{lead}} se durmió',
  lostDetail: 'No pasa nada. Vamos otra vez.',
  rematch: 'Los dos están como nuevos',
  level: 'Nv. {{level}}',
  fighter: {
    lead: 'Tu {{name}}, nivel {{level}}, {{element}}',
    wild: '{{name}} salvaje, nivel {{level}}, {{element}}',
  },
  hitPoints: '{{hp}} de {{maxHp}} puntos de vida',
  standing: '{{name}} se queda en {{hp}}.',
};
