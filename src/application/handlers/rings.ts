import { defaultSettings } from '../../domain/alarms/draft';
import type { WakeSettings } from '../../domain/alarms/types';
import { withoutIds } from '../../domain/byId';
import { accept, refuse } from '../../domain/result';
import type { Moment } from '../../domain/time/types';
import { MINUTE } from '../../domain/time/units';
import { loneRing, withLoneRing } from '../../domain/wake/rings';
import { TEST_DELAY_MS } from '../../domain/wake/rules';
import { withEvent } from '../../domain/wake/session';
import type { RingAction } from '../actions';
import type { State } from '../state';
import { catchUp } from '../transitions/catchUp';
import { withSessions } from '../transitions/wakeStatus';
import type { Handled } from './handled';

function cancel(state: State, id: string, moment: Moment): Handled {
  const ring = state.rings[id];
  if (!ring || ring.kind === 'alarm' || ring.scheduledFor <= moment.now) return refuse('tooLate');
  const parent = state.sessions[ring.parentId ?? ''];
  const answered = parent
    ? [withEvent(parent, { type: 'dismissed', at: moment.now, detail: 'stillAwake' })]
    : [];
  const rings = withoutIds(state.rings, [id]);
  return accept(catchUp({ ...withSessions(state, answered), rings }, moment));
}

export function handleRings(state: State, action: RingAction, moment: Moment): Handled {
  const defaults = defaultSettings(state.preferences);

  const start = (kind: 'test' | 'nap', settings: WakeSettings, delayMs: number): Handled => {
    const ring = loneRing(action.id, kind, settings, { ...moment, now: moment.now + delayMs });
    return accept({ ...state, rings: withLoneRing(state.rings, ring, moment.now) });
  };

  switch (action.type) {
    case 'rings/test':
      return start('test', { ...defaults, mission: action.mission }, TEST_DELAY_MS);
    case 'rings/nap':
      return start('nap', defaults, action.minutes * MINUTE);
    case 'rings/cancel':
      return cancel(state, action.id, moment);
  }
}
