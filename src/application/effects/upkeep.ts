import { armedRingIds, planAlerts } from '../../notifications/planner';
import { createTaskQueue } from '../../services/taskQueue';
import type { Services } from '../../services/types/Services';
import type { CollectionName, Vault } from '../../services/types/Vault';
import type { Action } from '../actions';
import { selectMayNotify } from '../selectors/alarms';
import { EMPTY_DATA, type State } from '../state';
import type { Store } from '../store';
import { archiveOldReports } from './archiving';
import { createScheduler } from './scheduler';

/** Keeps storage and the phone's notifications in line with the state, one run at a time. */
export interface Upkeep {
  /** Runs a task while nothing is being saved or scheduled. */
  exclusively<Value>(task: () => Promise<Value>): Promise<Value>;
  /** Resolves once nothing is left to save or schedule. */
  settled(): Promise<void>;
  stop(): void;
}

const COLLECTIONS = Object.keys(EMPTY_DATA) as CollectionName[];

/** After these, nothing in the tray is news. Clearing it also ends a notification's sound. */
const ANSWERS: readonly Action['type'][] = [
  'phone/foreground',
  'wake/snooze',
  'wake/startMission',
  'mission/complete',
  'rings/cancel',
];

function callsForRun({ type }: Action, before: State, after: State): boolean {
  if (!after.storage.loaded || type.startsWith('schedule/')) return false;
  if (type.startsWith('phone/') || type === 'storage/replace' || ANSWERS.includes(type))
    return true;
  return COLLECTIONS.some((name) => before[name] !== after[name]);
}

export function startUpkeep(store: Store, vault: Vault, services: Services): Upkeep {
  const { notifier } = services;
  const schedule = createScheduler(services);
  const { inTurn: exclusively, drained: settled } = createTaskQueue();
  let runIsWaiting = false;
  let trayIsAnswered = false;

  async function save(): Promise<void> {
    const saved = await vault.save(store.getState());
    if (saved === store.getState().storage.unsaved) store.dispatch({ type: 'storage/save', saved });
  }

  async function refresh(): Promise<void> {
    if (Object.values(store.getState().storage.faults).includes('unreadable')) {
      store.dispatch({ type: 'storage/load', reading: await vault.reread() });
    }
    const notifications = await notifier.getPermission().catch(() => null);
    if (notifications && notifications !== store.getState().phone.notifications) {
      store.dispatch({ type: 'phone/permission', notifications });
    }
  }

  async function clearTray(): Promise<void> {
    if (!trayIsAnswered) return;
    trayIsAnswered = false;
    await notifier.clearDelivered().catch(() => (trayIsAnswered = true));
  }

  async function run(): Promise<void> {
    try {
      await refresh();
      store.dispatch({ type: 'phone/tick' });
    } finally {
      runIsWaiting = false;
    }
    const { pendingSnooze, greeting } = store.getState().wake;
    const plan = planAlerts(store.getState(), pendingSnooze, store.lastMoment(), notifier.capacity);
    store.dispatch({ type: 'schedule/plan', plan });
    const planned = store.getState();
    await save();
    await clearTray();

    const heldIds = await schedule(plan, planned);
    store.dispatch({ type: 'schedule/record', plan, heldIds });
    if (pendingSnooze && pendingSnooze === store.getState().wake.pendingSnooze) {
      const armedIds = armedRingIds(plan, heldIds);
      // Without notifications, a snooze rests on the open app's own clock.
      const armed =
        !selectMayNotify(planned) || pendingSnooze.sessionIds.every((id) => armedIds.has(id));
      store.dispatch({ type: 'wake/settleSnooze', armed });
    }
    await save();
    if (greeting?.ready === false && greeting === store.getState().wake.greeting) {
      store.dispatch({ type: 'wake/greet' });
    }
    await archiveOldReports(store, vault);
  }

  const stop = store.subscribe((action, before) => {
    trayIsAnswered ||= ANSWERS.includes(action.type);
    if (runIsWaiting || !callsForRun(action, before, store.getState())) return;
    runIsWaiting = true;
    exclusively(run).catch(console.error);
  });

  return { exclusively, settled, stop };
}
