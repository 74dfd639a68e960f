import type { Action } from '../../src/application/actions';
import type { Store } from '../../src/application/store';
import { newDraft } from '../../src/domain/alarms/draft';
import type { AlarmDraft } from '../../src/domain/alarms/types';
import { launchRuntime } from './launchRuntime';
import type { TestPhone } from './testPhone';

export interface Seed {
  /** How each differs from a new alarm. Their ids are `alarm-1`, `alarm-2` and so on. */
  alarms?: Partial<AlarmDraft>[];
  /** Dispatched after the alarms are saved. */
  actions?: Action[];
}

export function dispatchOrThrow(store: Store, action: Action) {
  const result = store.dispatch(action);
  if (!result.ok) throw new Error(`${action.type} was refused: ${JSON.stringify(result.error)}`);
}

/** Leaves the phone as an earlier run of the app would have: stored, scheduled and closed. */
export async function seedPhone(phone: TestPhone, { alarms = [], actions = [] }: Seed) {
  if (alarms.length + actions.length === 0) return;
  const runtime = await launchRuntime(phone);
  const saves = alarms.map((changes, index): Action => ({
    type: 'alarms/save',
    id: `alarm-${index + 1}`,
    draft: { ...newDraft(runtime.store.getState().preferences), ...changes },
  }));
  for (const action of [...saves, ...actions]) {
    dispatchOrThrow(runtime.store, action);
    await runtime.settled();
  }
  phone.kill();
}
