import { createListeners } from '../../support/listeners';
import { seededRandom } from '../../support/seededRandom';
import { createAndroid } from './android';
import { createProcess, type AppProcess } from './appProcess';
import { createBridge, type CallKind } from './bridge';
import { createDisk } from './disk';
import { createIos } from './ios';
import type {
  NotificationCenter,
  Pending,
  PhoneKind,
  Presentation,
  Request,
  Shown,
} from './notifications';
import type { Time } from './time';

export interface PhoneSpec {
  kind: PhoneKind;
  startAt: number;
  zone: string;
  seed?: number;
  traySize?: number;
}

/** `declined`: the app was in the foreground, and chose not to show it. */
export type Delivery = Pending & (Presentation | { declined: true });

export type PhoneEvent =
  | { type: 'delivery'; delivery: Delivery }
  | { type: 'failure'; kind: CallKind; subject: string }
  | { type: 'death' };

const SLOWEST_CALL_MS = 12;

function earliest<Item>(items: Iterable<Item>, timeOf: (item: Item) => number) {
  let best: Item | undefined;
  for (const item of items) if (!best || timeOf(item) < timeOf(best)) best = item;
  return best;
}

export type Phone = ReturnType<typeof createPhone>;

/** A phone as the app and its owner meet it. None of the app's code runs while it is closed. */
export function createPhone({ kind, startAt, zone, seed, traySize }: PhoneSpec) {
  const random = seededRandom(seed);
  const time: Time = { now: startAt, elapsed: 0, zone };
  const events = createListeners<PhoneEvent>();
  const center: NotificationCenter = {
    permission: 'unasked',
    pending: new Map(),
    tray: new Map(),
    mostPending: 0,
  };
  const android = kind === 'android' ? createAndroid(center, time, random, traySize) : null;
  const ios = kind === 'ios' ? createIos(center, time, random) : null;
  const { system } = (android ?? ios)!;
  const bridge = createBridge({
    random,
    kill,
    lag: () => tick(1 + Math.floor(random() * SLOWEST_CALL_MS)),
    onFailure: (kind, subject) => events.emit({ type: 'failure', kind, subject }),
  });
  let app: AppProcess | null = null;
  let switchedOn = true;
  // Nothing fires before this. It spares a search of the pending list at every call.
  let quietUntil = Infinity;

  const nextPending = () => earliest(center.pending.values(), ({ firesAt }) => firesAt);
  const nextTimer = () => earliest(app?.foreground ? app.timers : [], (timer) => timer.atElapsed);

  function deliver(pending: Pending) {
    const shown = { request: pending.request, date: time.now };
    const report = (outcome: Presentation | { declined: true }) =>
      void events.emit({ type: 'delivery', delivery: { ...pending, ...outcome } });

    if (pending.dropped) {
      report({ hindrance: pending.dropped });
      pending.firesAt = Infinity;
      return;
    }
    center.pending.delete(pending.request.identifier);
    if (!switchedOn) return report({ hindrance: 'switchedOff' });
    if (center.permission !== 'granted') return report({ hindrance: 'notificationsOff' });
    if (!app?.foreground || !app.handler) return report(system.present(shown));
    void app.handler.handleNotification(shown).then(({ shouldShowBanner, shouldPlaySound }) => {
      report(shouldShowBanner && shouldPlaySound ? system.present(shown) : { declined: true });
    });
  }

  function tick(ms: number) {
    time.now += ms;
    time.elapsed += ms;
    while (quietUntil <= time.now) {
      const pending = nextPending();
      quietUntil = pending?.firesAt ?? Infinity;
      if (pending && quietUntil <= time.now) deliver(pending);
    }
  }

  /** Lets the app finish all that it has started, and the timers that fall due meanwhile. */
  async function settle() {
    await bridge.runUntilIdle();
    for (let timer; (timer = nextTimer()) && timer.atElapsed <= time.elapsed;) {
      app!.timers.delete(timer);
      timer.run();
      await bridge.runUntilIdle();
    }
  }

  async function pass(ms: number, stopsEarly = () => false) {
    const end = time.elapsed + ms;
    while (time.elapsed < end && !stopsEarly()) {
      const untilTimer = (nextTimer()?.atElapsed ?? Infinity) - time.elapsed;
      tick(Math.max(0, Math.min(end - time.elapsed, quietUntil - time.now, untilTimer)));
      if (app?.foreground) await settle();
    }
  }

  function kill() {
    if (!app) return;
    app = null;
    bridge.disconnect();
    events.emit({ type: 'death' });
  }

  function setForeground(foreground: boolean) {
    if (!app || app.foreground === foreground) return;
    app.foreground = foreground;
    app.foregroundListeners.emit(foreground);
  }

  return {
    kind,
    time,
    random,
    center,
    system,
    android,
    ios,
    bridge,
    disk: createDisk(kind, bridge),
    onEvent: events.add,
    app: () => app,
    settle,
    pass,
    kill,
    setForeground,

    schedule(request: Request) {
      const pending = system.admit(request);
      center.pending.delete(request.identifier);
      if (!pending) return;
      center.pending.set(request.identifier, pending);
      center.mostPending = Math.max(center.mostPending, center.pending.size);
      quietUntil = Math.min(quietUntil, pending.firesAt);
    },

    startProcess() {
      kill();
      if (android) android.settings.stopped = false;
      bridge.connect();
      return (app = createProcess());
    },

    tap(notification: Shown) {
      center.tray.delete(notification.request.identifier);
      app!.lastTap = { notification };
      app!.tapListeners.emit({ notification });
    },

    async switchOffFor(ms: number) {
      kill();
      switchedOn = false;
      await pass(ms);
      switchedOn = true;
      system.afterBoot();
      quietUntil = time.now;
    },

    /** What the change has made overdue fires at once. */
    shiftClock(byMs: number) {
      time.now += byMs;
      system.afterClockChange(byMs);
      quietUntil = time.now;
      tick(0);
    },

    /** Android kills an app whose permission is taken away. */
    allowNotifications(allowed: boolean) {
      center.permission = allowed ? 'granted' : 'denied';
      if (allowed) return;
      center.tray.clear();
      if (android) kill();
    },
  };
}
