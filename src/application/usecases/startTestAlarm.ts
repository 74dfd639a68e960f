import type { Mission } from '../../domain/missions/types';
import type { Runtime } from '../runtime';
import { askForMotion } from './askForMotion';
import { askForNotifications } from './askForNotifications';

/** The minute starts after any prompts. With notifications refused, an open app still rings. */
export async function startTestAlarm(runtime: Runtime, mission: Mission): Promise<void> {
  await askForNotifications(runtime);
  await askForMotion(runtime, mission);
  runtime.store.dispatch({ type: 'rings/test', id: runtime.services.newId(), mission });
}
