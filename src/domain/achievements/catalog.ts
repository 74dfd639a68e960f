import type { Feat } from '../progress/types';

/** What an achievement counts: how often a feat was done, or a figure of the whole progress. */
export type Measure = Feat | 'bestStreak' | 'missionTypes' | 'species' | 'topLevel';

interface Goal {
  id: string;
  title: string;
  measure: Measure;
  target: number;
}

export const ACHIEVEMENTS = [
  { id: 'firstWake', title: 'First wake', measure: 'wake', target: 1 },
  { id: 'wakes10', title: 'Ten sunrises', measure: 'wake', target: 10 },
  { id: 'wakes100', title: 'A hundred dawns', measure: 'wake', target: 100 },
  { id: 'wakes365', title: 'Around the sun', measure: 'wake', target: 365 },
  { id: 'streak3', title: '3-day streak', measure: 'bestStreak', target: 3 },
  { id: 'streak7', title: '7-day streak', measure: 'bestStreak', target: 7 },
  { id: 'streak30', title: '30-day streak', measure: 'bestStreak', target: 30 },
  { id: 'noSnooze5', title: 'Zero snoozes', measure: 'noSnooze', target: 5 },
  { id: 'noSnooze25', title: 'Iron will', measure: 'noSnooze', target: 25 },
  { id: 'everyMission', title: 'Every mission', measure: 'missionTypes', target: 6 },
  { id: 'arithmetic10', title: 'Number cruncher', measure: 'arithmetic', target: 10 },
  { id: 'colorTile10', title: 'Keen eye', measure: 'colorTile', target: 10 },
  { id: 'numberOrder10', title: 'All in order', measure: 'numberOrder', target: 10 },
  { id: 'walking10', title: 'Early stroller', measure: 'walking', target: 10 },
  { id: 'shake10', title: 'Well shaken', measure: 'shake', target: 10 },
  { id: 'flawless10', title: 'Flawless', measure: 'flawless', target: 10 },
  { id: 'persevered', title: 'Never give up', measure: 'persevered', target: 1 },
  { id: 'quick', title: 'Up in a minute', measure: 'quick', target: 1 },
  { id: 'beforeSix', title: 'Early bird', measure: 'beforeSix', target: 1 },
  { id: 'weekend', title: 'Weekend riser', measure: 'weekend', target: 1 },
  { id: 'aheadOfAlarm', title: 'Beat the bell', measure: 'aheadOfAlarm', target: 1 },
  { id: 'nap', title: 'Power nap', measure: 'nap', target: 1 },
  { id: 'battles10', title: '10 battles won', measure: 'battle', target: 10 },
  { id: 'hardBattle', title: 'Giant tamer', measure: 'hardBattle', target: 1 },
  { id: 'level3', title: 'Growth spurt', measure: 'topLevel', target: 3 },
  { id: 'species6', title: 'Growing family', measure: 'species', target: 6 },
  { id: 'species12', title: 'The whole kin', measure: 'species', target: 12 },
] as const satisfies readonly Goal[];

export type AchievementId = (typeof ACHIEVEMENTS)[number]['id'];
