import type { Instant } from '../../domain/time/types';
import { MINUTE } from '../../domain/time/units';
import { promptTimeOf, ringTimeOf } from '../../domain/wake/rules';
import type { Clock } from '../../services/types/Clock';
import type { Unsubscribe } from '../../services/types/common';
import { selectRings } from '../selectors/alarms';
import { selectSnoozedSessions } from '../selectors/wake';
import type { State } from '../state';
import type { Store } from '../store';

/** At least once a minute, to keep follow-ups ahead and to notice a new zone or permission. */
function nextTick(state: State, now: Instant): Instant {
  const rings = selectRings(state);
  const prompts = rings.filter(({ kind }) => kind === 'recheck').map(promptTimeOf);
  return Math.min(
    now + MINUTE,
    ...rings.map(({ scheduledFor }) => scheduledFor),
    ...prompts.filter((at) => at > now),
    ...selectSnoozedSessions(state).map(ringTimeOf),
  );
}

/** An open app rings from its own clock, with or without notifications. */
export function startTicker(store: Store, clock: Clock): Unsubscribe {
  let timer: { at: Instant; cancel: Unsubscribe } | undefined;
  const clear = (): void => {
    timer?.cancel();
    timer = undefined;
  };

  const unsubscribe = store.subscribe(({ type }, before) => {
    const state = store.getState();
    if (type.startsWith('phone/')) clear();
    else if (state.rings === before.rings && state.sessions === before.sessions) return;
    if (!state.phone.foreground) return;

    const now = clock.now();
    const at = nextTick(state, now);
    if (timer && timer.at <= at) return;
    clear();
    const tick = (): void => void store.dispatch({ type: 'phone/tick' });
    timer = { at, cancel: clock.after(Math.max(0, at - now), tick) };
  });

  return () => {
    unsubscribe();
    clear();
  };
}
