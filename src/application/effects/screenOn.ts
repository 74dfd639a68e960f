import type { Unsubscribe } from '../../services/types/common';
import type { Handset } from '../../services/types/Handset';
import { selectExtraRings, selectMayNotify } from '../selectors/alarms';
import { selectSnoozedSessions, selectWakeStage } from '../selectors/wake';
import type { State } from '../state';
import type { Store } from '../store';

function needsScreen(state: State): boolean {
  const stage = selectWakeStage(state);
  const countsDown = selectSnoozedSessions(state).length + selectExtraRings(state).length > 0;
  // Without notifications, a phone that locks itself would end a snooze or a nap for good.
  const ringsOnItsOwn = countsDown && !selectMayNotify(state);
  return state.phone.foreground && (ringsOnItsOwn || (stage !== 'none' && stage !== 'greeting'));
}

export function keepScreenOn(store: Store, handset: Handset): Unsubscribe {
  let release: Unsubscribe | null = null;
  const unsubscribe = store.subscribe(() => {
    const needed = needsScreen(store.getState());
    if (needed === (release !== null)) return;
    release?.();
    release = needed ? handset.keepAwake() : null;
  });
  return () => {
    unsubscribe();
    release?.();
  };
}
