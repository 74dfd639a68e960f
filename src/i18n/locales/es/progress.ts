import type { Copy } from '../../copy';

export const progress: Copy['progress'] = {
  empty: {
    title: 'Aún no hay progreso',
    message:
      'Completa un despertar para ganar tu primer logro. Gana un combate y este huevo se abrirá.',
    action: 'Ver lo que te espera',
  },
  wakeUps: 'Despertares',
  streak: 'Racha',
  bestStreak: 'Mejor racha',
  share: '{{done}} de {{total}}',
  egg: {
    title: 'Algo se mueve',
    message: 'Despierta con un combate para que nazca tu primera criatura.',
  },
  roster: 'Tus criaturas',
  lead: 'Líder',
  makeLead: 'Hacer líder',
  makeLeadOf: 'Hacer líder: {{name}}',
  nowLeads: '{{name}} luchará en tu próximo combate',
  experienceOf: 'Experiencia de {{name}}',
  xp: '{{xp}} / {{needed}} PX',
  topLevel: 'Nivel máximo',
  catalog: 'Catálogo',
  number: 'N.º {{number}}',
  undiscovered: 'Sin descubrir',
  achievements: 'Logros',
  locked: 'Bloqueado',
  unlocked: 'Desbloqueado',
  unlockedOn: 'Desbloqueado el {{date}}',
  creature: {
    strangerTitle: '¿Quién será?',
    strangerHint:
      'Cada combate trae una criatura salvaje. Vence a esta cuando aparezca y se unirá a ti.',
    joinedOn: 'Contigo desde el {{date}}',
    hitPoints: 'Vida base',
    attack: 'Ataque base',
    growth: 'Crecimiento',
    formReached: 'Forma del nivel {{level}}, alcanzada',
    formAhead: 'Forma del nivel {{level}}, aún sin alcanzar',
    moves: 'Ataques',
    matchUps: 'En combate',
    strongAgainst: 'Fuerte contra',
    weakAgainst: 'Débil contra',
  },
};
