import type { Action } from '../../src/application/actions';
import {
  selectOpenSessions,
  selectPlayingSession,
  selectRingingSessions,
  selectWakeStage,
} from '../../src/application/selectors/wake';
import { newDraft } from '../../src/domain/alarms/draft';
import type { AlarmDraft } from '../../src/domain/alarms/types';
import type { MissionResult } from '../../src/domain/missions/types';
import { WEEKDAYS } from '../../src/domain/time/calendar';
import { launchRuntime } from './launchRuntime';
import { dispatchOrThrow } from './seedPhone';
import { settle } from './settle';
import { createTestPhone, type PhoneOptions } from './testPhone';

/** The app without its screens, open on a test phone. */
export async function bedside(options?: PhoneOptions) {
  const phone = createTestPhone(options);
  let runtime = await launchRuntime(phone);
  const state = () => runtime.store.getState();
  const leadId = () => (selectRingingSessions(state())[0] ?? selectOpenSessions(state())[0]).id;

  async function act(action: Action) {
    dispatchOrThrow(runtime.store, action);
    await runtime.settled();
  }

  const startMission = () => act({ type: 'wake/startMission', sessionId: leadId() });

  return {
    phone,
    state,
    act,
    startMission,
    dispatch: (action: Action) => runtime.store.dispatch(action),
    stage: () => selectWakeStage(state()),
    stored: (collection: string) => phone.keyValues.records(collection),
    /** When the scheduled alerts of one kind fire, soonest first. */
    armed: (kind = 'ring') =>
      phone.notifier
        .scheduled()
        .filter(({ id }) => id.startsWith(kind))
        .map(({ fireAt }) => fireAt),
    until: phone.clock.advanceTo,
    /** Daily at 07:00 unless told otherwise. */
    save: (id: string, changes: Partial<AlarmDraft> = {}) =>
      act({
        type: 'alarms/save',
        id,
        draft: { ...newDraft(state().preferences), repeatDays: WEEKDAYS, ...changes },
      }),
    snooze: () => act({ type: 'wake/snooze', sessionId: leadId() }),
    async complete(result: MissionResult = { type: 'arithmetic' }) {
      if (!selectPlayingSession(state())) await startMission();
      await act({ type: 'mission/complete', sessionId: selectPlayingSession(state()).id, result });
    },
    async relaunch() {
      runtime = await launchRuntime(phone);
    },
    /** Closes the app, lets time pass, and opens it by its icon. */
    async sleepUntil(time: string | number) {
      phone.kill();
      await phone.clock.advanceTo(time);
      runtime = await launchRuntime(phone);
    },
    async setForeground(foreground: boolean) {
      phone.lifecycle.setForeground(foreground);
      await settle();
      await runtime.settled();
    },
  };
}
