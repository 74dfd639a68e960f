import type { Copy } from '../../copy';

export const notifications: Copy['notifications'] = {
  ring: '{{time}} · Hora de levantarse. Toca para empezar tu misión.',
  followUp: '{{time}} · Sigue sonando. Solo tu misión la detiene.',
  prompt: {
    title: '¿Sigues en pie?',
    body: 'Abre Morrowkin y confírmalo, o la alarma volverá a sonar en un minuto.',
  },
  notice: {
    title: 'Abre Morrowkin para que tus alarmas sigan sonando',
    body: 'El teléfono solo guarda unos pocos avisos. Al abrir la app se programan los siguientes.',
  },
};
