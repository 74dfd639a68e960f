import { accept } from '../domain/result';
import type { Moment } from '../domain/time/types';
import type { Action } from './actions';
import { handleAlarms } from './handlers/alarms';
import type { Handled } from './handlers/handled';
import { handleMission } from './handlers/mission';
import { handlePhone } from './handlers/phone';
import { handleReports } from './handlers/reports';
import { handleRings } from './handlers/rings';
import { handleSchedule } from './handlers/schedule';
import { handleSounds } from './handlers/sounds';
import { handleStorage } from './handlers/storage';
import { handleWake } from './handlers/wake';
import type { State } from './state';

const isIn = <Area extends string>(
  action: Action,
  area: Area,
): action is Extract<Action, { type: `${Area}/${string}` }> => action.type.startsWith(`${area}/`);

export function reduce(state: State, action: Action, moment: Moment): Handled {
  if (isIn(action, 'mission')) return handleMission(state, action, moment);
  if (isIn(action, 'wake')) return handleWake(state, action, moment);
  if (isIn(action, 'alarms')) return handleAlarms(state, action, moment);
  if (isIn(action, 'rings')) return handleRings(state, action, moment);
  if (isIn(action, 'phone')) return handlePhone(state, action, moment);
  if (isIn(action, 'schedule')) return handleSchedule(state, action);
  if (isIn(action, 'storage')) return handleStorage(state, action, moment);
  if (isIn(action, 'sounds')) return handleSounds(state, action);
  if (isIn(action, 'reports')) return handleReports(state, action);
  // Compiles only while every other area is handled above.
  return accept({ ...state, preferences: { ...state.preferences, ...action.changes } });
}
