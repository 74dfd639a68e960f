import { Temporal } from '@js-temporal/polyfill';
import { settle } from './settle';

/** Epoch milliseconds, an ISO instant, or a wall time such as `2026-06-01T07:00`. */
export type Time = number | string;

const DEFAULT_ZONE = 'Europe/Berlin';

/** A Monday. */
export const DEFAULT_TIME = '2026-06-01T06:00';

export function instant(time: Time, zone = DEFAULT_ZONE) {
  if (typeof time === 'number') return time;
  if (/(Z|[+-]\d\d:\d\d)$/.test(time)) return Temporal.Instant.from(time).epochMilliseconds;
  return Temporal.PlainDateTime.from(time).toZonedDateTime(zone).epochMilliseconds;
}

interface Timer {
  remainingMs(): number;
  run(): void;
}

export type FakeClock = ReturnType<typeof createFakeClock>;

export function createFakeClock(start: Time = DEFAULT_TIME, zone = DEFAULT_ZONE) {
  let now = instant(start, zone);
  // Delays count this, so setting the clock neither hastens nor holds them.
  let uptime = 0;
  let suspended = false;
  const appTimers = new Set<Timer>();
  const systemTimers = new Set<Timer>();

  function add(timers: Set<Timer>, timer: Timer) {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function pass(ms: number) {
    now += ms;
    uptime += ms;
  }

  function soonestWithin(ms: number): Timer | undefined {
    return [...systemTimers, ...(suspended ? [] : appTimers)]
      .filter((timer) => timer.remainingMs() <= ms)
      .sort((a, b) => a.remainingMs() - b.remainingMs())[0];
  }

  async function advance(ms: number) {
    if (!(ms >= 0)) throw new Error(`Cannot advance by ${ms} ms: setTime turns the clock back`);
    const end = uptime + ms;
    await settle();
    for (let timer; (timer = soonestWithin(end - uptime));) {
      pass(Math.max(0, timer.remainingMs()));
      appTimers.delete(timer);
      systemTimers.delete(timer);
      timer.run();
      await settle();
    }
    pass(end - uptime);
  }

  return {
    now: () => now,
    zone: () => zone,
    after(delayMs: number, run: () => void) {
      const due = uptime + Math.max(0, delayMs);
      return add(appTimers, { remainingMs: () => due - uptime, run });
    },

    /** A timer of the system's: it follows the wall clock and needs no running app. */
    at: (fireAt: number, run: () => void) =>
      add(systemTimers, { remainingMs: () => fireAt - now, run }),
    /** Runs the timers that fall due, in order, and lets promises settle after each. */
    advance,
    advanceTo: (time: Time) => advance(instant(time, zone) - now),
    /** Changes the time as the phone's settings would. Overdue alerts fire on the next advance. */
    setTime(time: Time) {
      now = instant(time, zone);
    },
    setZone(name: string) {
      zone = name;
    },
    suspendAppTimers(value: boolean) {
      suspended = value;
    },
    msUntilNextTimer: () => Math.max(0, soonestWithin(Infinity)?.remainingMs() ?? Infinity),
    appTimerCount: () => appTimers.size,
    forgetApp: () => appTimers.clear(),
  };
}
