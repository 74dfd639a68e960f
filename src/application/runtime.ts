import { createVault } from '../services/storage/vault';
import type { Unsubscribe } from '../services/types/common';
import type { Services } from '../services/types/Services';
import type { Vault } from '../services/types/Vault';
import { followPhone, readTray } from './effects/phoneEvents';
import { startRinger } from './effects/ringer';
import { keepScreenOn } from './effects/screenOn';
import { startTicker } from './effects/ticker';
import { startUpkeep, type Upkeep } from './effects/upkeep';
import { createStore, type Store } from './store';
import { sweepSoundFiles } from './usecases/sweepSoundFiles';

/** The running app without its screens: the store and the effects that follow it. */
export interface Runtime extends Upkeep {
  services: Services;
  store: Store;
  vault: Vault;
  /** Resolves once the first screen can be drawn. */
  start(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore(services.clock);
  const vault = createVault(services.keyValues, services.clock);
  const upkeep = startUpkeep(store, vault, services);
  const effects: Unsubscribe[] = [upkeep.stop];
  let stopped = false;

  return {
    ...upkeep,
    services,
    store,
    vault,
    async start() {
      const [reading, tray] = await Promise.all([vault.load(), readTray(services.notifier)]);
      if (stopped) return;
      effects.push(
        startTicker(store, services.clock),
        startRinger(store, services),
        keepScreenOn(store, services.handset),
      );
      // No await between these two, or the alarm list would flash before a ringing screen.
      store.dispatch({ type: 'storage/load', reading });
      effects.push(followPhone(store, services, tray));
      void upkeep.settled().then(() => sweepSoundFiles({ ...upkeep, store, services, vault }));
    },
    stop() {
      stopped = true;
      effects.forEach((stop) => stop());
    },
  };
}
