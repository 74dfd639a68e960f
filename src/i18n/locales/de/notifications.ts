import type { Copy } from '../../copy';

export const notifications: Copy['notifications'] = {
  ring: '{{time}} · Zeit zum Aufstehen. Tippe, um deine Mission zu starten.',
  followUp: '{{time}} · Es klingelt noch. Nur deine Mission stellt den Wecker ab.',
  prompt: {
    title: 'Noch wach?',
    body: 'Öffne Morrowkin und bestätige es, sonst klingelt es in einer Minute wieder.',
  },
  notice: {
    title: 'Öffne Morrowkin, damit deine Wecker gestellt bleiben',
    body: 'Dein Handy merkt sich nur wenige Weckzeiten. Beim Öffnen stellt die App die nächsten.',
  },
};
