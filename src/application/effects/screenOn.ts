import type { Unsubscribe } from '../../services/types/common';
import type { Handset } from '../../services/types/Handset';
import { selectMayNotify } from '../selectors/alarms';
import { selectSnoozedSessions, selectWakeStage } from '../selectors/wake';
import type { State } from '../state';
import type { Store } from '../store';

function needsScreen(state: State): boolean {
  const stage = selectWakeStage(state);
  // Without notifications, a phone that locks itself would end the snooze for good.
  const snoozesOnItsOwn = !selectMayNotify(state) && selectSnoozedSessions(state).length > 0;
  return state.phone.foreground && (snoozesOnItsOwn || (stage !== 'none' && stage !== 'greeting'));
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
