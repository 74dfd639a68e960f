import type { Moment } from '../domain/time/types';
import type { Clock } from '../services/types/Clock';
import type { Unsubscribe } from '../services/types/common';
import type { Action } from './actions';
import type { Handled } from './handlers/handled';
import { reduce } from './reducer';
import { STATE_AT_LAUNCH, type State } from './state';

type Listener = (action: Action, before: State) => void;

export interface Store {
  getState(): State;
  moment(): Moment;
  /** The moment of the last action, which is the one that the state is true for. */
  lastMoment(): Moment;
  dispatch(action: Action): Handled;
  /** Listeners hear of every action that was accepted. */
  subscribe(listener: Listener): Unsubscribe;
}

export function createStore(clock: Clock): Store {
  let state = STATE_AT_LAUNCH;
  const listeners = new Set<Listener>();
  const moment = (): Moment => ({ now: clock.now(), zone: clock.zone() });
  let last: Moment | undefined;

  return {
    getState: () => state,
    moment,
    lastMoment: () => last ?? moment(),
    dispatch(action) {
      const before = state;
      last = moment();
      const result = reduce(before, action, last);
      if (result.ok) {
        state = result.value;
        listeners.forEach((listener) => listener(action, before));
      }
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
