import type { Copy } from '../../copy';

export const achievements: Copy['achievements'] = {
  firstWake: { title: 'Erstes Erwachen', description: 'Schließe deine erste Weckmission ab.' },
  wakes10: { title: 'Zehnmal Sonne', description: 'Steh 10-mal mit einer Mission auf.' },
  wakes100: { title: 'Hundert Morgen', description: 'Steh 100-mal mit einer Mission auf.' },
  wakes365: { title: 'Einmal um die Sonne', description: 'Steh 365-mal mit einer Mission auf.' },
  streak3: { title: '3 Tage in Folge', description: 'Steh an 3 Weckertagen in Folge auf.' },
  streak7: { title: '7 Tage in Folge', description: 'Steh an 7 Weckertagen in Folge auf.' },
  streak30: { title: '30 Tage in Folge', description: 'Steh an 30 Weckertagen in Folge auf.' },
  noSnooze5: { title: 'Sofort auf', description: 'Steh an 5 Morgen ohne Schlummern auf.' },
  noSnooze25: { title: 'Eiserner Wille', description: 'Steh an 25 Morgen ohne Schlummern auf.' },
  everyMission: { title: 'Alle Missionen', description: 'Wach mit jeder der sechs Missionen auf.' },
  arithmetic10: { title: 'Rechenass', description: 'Rechne dich 10-mal aus dem Bett.' },
  colorTile10: {
    title: 'Adlerauge',
    description: 'Wach 10-mal mit der Suche nach der anderen Farbe auf.',
  },
  numberOrder10: {
    title: 'Der Reihe nach',
    description: 'Wach 10-mal beim Ordnen von Zahlen auf.',
  },
  walking10: { title: 'Gut zu Fuß', description: 'Lauf dich 10-mal wach.' },
  shake10: { title: 'Gut geschüttelt', description: 'Schüttle dich 10-mal wach.' },
  flawless10: { title: 'Makellos', description: 'Schaffe 10 Missionen ohne Fehler.' },
  persevered: {
    title: 'Nie aufgeben',
    description: 'Schaffe eine Mission nach mindestens 3 Fehlern.',
  },
  quick: {
    title: 'Blitzstart',
    description: 'Schaffe eine Mission in der ersten Minute nach dem Klingeln.',
  },
  beforeSix: { title: 'Früher Vogel', description: 'Schaffe eine Mission vor sechs Uhr morgens.' },
  weekend: {
    title: 'Frei und wach',
    description: 'Schaffe eine Mission an einem Samstag oder Sonntag.',
  },
  aheadOfAlarm: {
    title: 'Vor dem Wecker',
    description: 'Schaffe eine Mission, bevor ihr Wecker klingelt.',
  },
  nap: { title: 'Kurz getankt', description: 'Wach aus einem Nickerchen auf.' },
  battles10: { title: '10 Siege', description: 'Gewinne 10 Kämpfe.' },
  hardBattle: { title: 'Riesen gezähmt', description: 'Gewinne einen schweren Kampf.' },
  level3: { title: 'Groß geworden', description: 'Bring ein Wesen auf Level 3.' },
  species6: { title: 'Zuwachs', description: 'Entdecke 6 Wesen.' },
  species12: { title: 'Die ganze Familie', description: 'Entdecke alle 12 Wesen.' },
};
