import type { Copy } from '../../copy';

export const achievements: Copy['achievements'] = {
  firstWake: { title: 'Primer despertar', description: 'Completa tu primera misión.' },
  wakes10: { title: 'Diez amaneceres', description: 'Completa 10 despertares.' },
  wakes100: { title: 'Cien auroras', description: 'Completa 100 despertares.' },
  wakes365: { title: 'La vuelta al sol', description: 'Completa 365 despertares.' },
  streak3: { title: 'Racha de 3 días', description: 'Levántate 3 días con alarma seguidos.' },
  streak7: { title: 'Racha de 7 días', description: 'Levántate 7 días con alarma seguidos.' },
  streak30: { title: 'Racha de 30 días', description: 'Levántate 30 días con alarma seguidos.' },
  noSnooze5: { title: 'Sin posponer', description: 'Levántate 5 mañanas sin posponer.' },
  noSnooze25: { title: 'Voluntad de hierro', description: 'Levántate 25 mañanas sin posponer.' },
  everyMission: {
    title: 'Todas las misiones',
    description: 'Despierta con cada una de las seis misiones.',
  },
  arithmetic10: { title: 'Mente ágil', description: 'Sal de la cama calculando 10 veces.' },
  colorTile10: {
    title: 'Vista de lince',
    description: 'Despierta 10 veces buscando el color distinto.',
  },
  numberOrder10: { title: 'Todo en orden', description: 'Despierta 10 veces ordenando números.' },
  walking10: { title: 'Paseo matutino', description: 'Despierta caminando 10 veces.' },
  shake10: { title: 'Bien agitado', description: 'Despierta 10 veces agitando el teléfono.' },
  flawless10: { title: 'Impecable', description: 'Completa 10 misiones sin fallar.' },
  persevered: { title: 'Sin rendirse', description: 'Completa una misión tras 3 fallos o más.' },
  quick: {
    title: 'En pie en un minuto',
    description: 'Completa una misión en el primer minuto de la alarma.',
  },
  beforeSix: {
    title: 'Con el alba',
    description: 'Completa una misión antes de las seis de la mañana.',
  },
  weekend: { title: 'Finde en pie', description: 'Completa una misión en sábado o domingo.' },
  aheadOfAlarm: {
    title: 'Antes de que suene',
    description: 'Completa una misión antes de que suene su alarma.',
  },
  nap: { title: 'Siesta exprés', description: 'Despierta de una siesta.' },
  battles10: { title: '10 victorias', description: 'Gana 10 combates de criaturas.' },
  hardBattle: { title: 'Doma de gigantes', description: 'Gana un combate en difícil.' },
  level3: { title: 'El estirón', description: 'Sube una criatura al nivel 3.' },
  species6: { title: 'La familia crece', description: 'Descubre 6 criaturas.' },
  species12: { title: 'Familia completa', description: 'Descubre las 12 criaturas.' },
};
