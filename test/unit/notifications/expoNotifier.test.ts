import { describe, expect, it, vi } from 'vitest';

import { BUNDLED_SOUND_IDS } from '../../../src/domain/sounds/bundled';
import type { AlarmAlert } from '../../../src/notifications/AlarmNotifier';
import { IMPORTANCE } from '../../simulation/phone/android';
import { inHand } from '../../simulation/phone/modules/inHand';
import type { PhoneKind } from '../../simulation/phone/notifications';
import { createPhone, type Delivery } from '../../simulation/phone/phone';
import { installOn } from '../../simulation/phone/services';
import { HOUR, MINUTE } from '../../simulation/phone/time';

vi.mock('expo-notifications', () => import('../../simulation/phone/modules/expoNotifications'));
vi.mock('react-native', () => import('../../simulation/phone/modules/reactNative'));

const SIX = Date.parse('2026-12-31T23:00:00Z');
const SEVEN = SIX + HOUR;
const RING: AlarmAlert = {
  id: 'ring',
  sessionId: 'session',
  title: 'Work',
  body: 'Time to get up',
  soundId: 'marimba',
  vibrate: true,
};

function setUp(kind: PhoneKind, languageTags?: string[]) {
  const phone = createPhone({ kind, startAt: SIX, zone: 'Asia/Bangkok' });
  const launch = installOn(phone, languageTags);
  const deliveries: (Delivery & { at: number })[] = [];
  phone.allowNotifications(true);
  phone.onEvent((event) => {
    if (event.type === 'delivery') deliveries.push({ ...event.delivery, at: phone.time.now });
  });
  const answer = async <Value>(call: Promise<Value>) =>
    (await Promise.all([call, phone.bridge.runUntilIdle()]))[0];
  return { phone, launch, deliveries, answer, notifier: launch().notifier };
}

describe.each<PhoneKind>(['android', 'ios'])('the notifier on %s', (kind) => {
  it.each(BUNDLED_SOUND_IDS)('sounds %s on the second with the app closed', async (soundId) => {
    const { phone, notifier, deliveries, answer } = setUp(kind);
    expect(await answer(notifier.schedule({ ...RING, soundId }, SEVEN))).toBe('ring');
    phone.kill();
    await phone.pass(3 * HOUR);
    expect(deliveries).toMatchObject([{ at: SEVEN, sound: `${soundId}.wav` }]);
  });

  it('keeps the instant through a change of zone, of clock and a restart', async () => {
    const { phone, notifier, deliveries, answer } = setUp(kind);
    await answer(notifier.schedule(RING, SEVEN + 45_000));
    phone.time.zone = 'America/Chicago';
    phone.shiftClock(20 * MINUTE);
    await phone.switchOffFor(MINUTE);
    await phone.pass(3 * HOUR);
    expect(deliveries).toMatchObject([{ at: SEVEN + 45_000 }]);
  });

  it('is never early for a time between two seconds', async () => {
    const { phone, notifier, deliveries, answer } = setUp(kind);
    await answer(notifier.schedule(RING, SEVEN + 300));
    await phone.pass(2 * HOUR);
    expect(deliveries[0]!.at - SEVEN).toBe(kind === 'ios' ? 1000 : 300);
  });

  it('rejects a time that has passed', async () => {
    const { notifier, answer } = setUp(kind);
    await expect(answer(notifier.schedule(RING, SIX - 1))).rejects.toThrow('has passed');
  });

  it('gives a message the ordinary tone', async () => {
    const { phone, notifier, deliveries, answer } = setUp(kind);
    await answer(notifier.schedule({ ...RING, soundId: null }, SEVEN));
    phone.kill();
    await phone.pass(2 * HOUR);
    expect(deliveries).toMatchObject([{ at: SEVEN, sound: 'default' }]);
  });

  it('lets every alert of a full plan, and one more, be heard', async () => {
    const { phone, notifier, deliveries, answer } = setUp(kind);
    for (let count = 0; count <= notifier.capacity; count += 1) {
      const alert = { ...RING, id: `ring ${count}`, sessionId: `session ${count}` };
      await answer(notifier.schedule(alert, SEVEN + count * MINUTE));
    }
    phone.kill();
    await phone.pass(3 * HOUR);
    expect(deliveries.filter((delivery) => 'sound' in delivery)).toHaveLength(
      notifier.capacity + 1,
    );
  });

  it('replaces a namesake, and cancels only what it is told to', async () => {
    const { notifier, answer } = setUp(kind);
    for (const id of ['a', 'b', 'c', 'a']) await answer(notifier.schedule({ ...RING, id }, SEVEN));
    await answer(notifier.cancel(['b', 'unknown']));
    expect((await answer(notifier.getScheduledIds())).sort()).toEqual(['a', 'c']);
    await answer(notifier.cancelAll());
    expect(await answer(notifier.getScheduledIds())).toEqual([]);
  });

  it('passes on a failure to schedule or cancel', async () => {
    const { phone, notifier, answer } = setUp(kind);
    phone.bridge.suffer({ failureRates: { schedule: 1, cancel: 1 } });
    await expect(answer(notifier.schedule(RING, SEVEN))).rejects.toThrow('Injected');
    await expect(answer(notifier.cancel(['a', 'b']))).rejects.toThrow('Injected');
  });

  it('lists and clears the tray', async () => {
    const { phone, notifier, answer } = setUp(kind);
    await answer(notifier.schedule(RING, SEVEN));
    phone.setForeground(false);
    await phone.pass(2 * HOUR);
    expect(await answer(notifier.getDeliveredIds())).toEqual(['ring']);
    await answer(notifier.clearDelivered());
    expect(await answer(notifier.getDeliveredIds())).toEqual([]);
  });

  it('tells a permission that can be asked for from one that was refused', async () => {
    const { phone, notifier, answer } = setUp(kind);
    phone.center.permission = 'unasked';
    expect(await answer(notifier.getPermission())).toBe('askable');
    expect(await answer(notifier.requestPermission())).toBe('granted');
    phone.center.permission = 'denied';
    expect(await answer(notifier.requestPermission())).toBe('denied');
  });

  it('sounds in the foreground only when the listener says so', async () => {
    const { phone, notifier, deliveries, answer } = setUp(kind);
    notifier.onReceived((sessionId) => sessionId === 'loud');
    for (const [index, sessionId] of ['quiet', 'loud', null].entries()) {
      const alert = { ...RING, id: `${index}`, sessionId };
      await answer(notifier.schedule(alert, SEVEN + index * MINUTE));
    }
    await phone.pass(2 * HOUR);
    expect(deliveries.map((delivery) => 'sound' in delivery)).toEqual([false, true, false]);
  });

  it('reports the tap that started the app once, though it arrives twice', async () => {
    const { phone, launch, notifier, answer } = setUp(kind);
    await answer(notifier.schedule(RING, SEVEN));
    await answer(notifier.schedule({ ...RING, id: 'follow-up' }, SEVEN + MINUTE));
    phone.kill();
    await phone.pass(2 * HOUR);
    const [ring, followUp] = phone.center.tray.values();
    const relaunched = launch().notifier;
    const listener = vi.fn();

    phone.tap(ring!);
    relaunched.onTapped(listener);
    expect(listener.mock.calls).toEqual([['session']]);
    phone.tap(ring!);
    expect(listener).toHaveBeenCalledTimes(1);
    phone.tap(followUp!);
    expect(listener).toHaveBeenCalledTimes(2);
    relaunched.onTapped(listener);
    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('on Android alone', () => {
  const CHANNEL = 'alarm-marimba-vibrating';
  const CLEAR = {
    inexactAlarms: false,
    channelBlocked: false,
    channelSilenced: false,
    doNotDisturb: false,
  };

  it('makes one alarm channel for each tone in use', async () => {
    const { phone, notifier, answer } = setUp('android');
    for (const vibrate of [true, false, true]) {
      await answer(notifier.schedule({ ...RING, vibrate }, SEVEN));
    }
    const alarmChannel = { importance: IMPORTANCE.MAX, audioAttributes: { usage: 4 } };
    expect([...phone.android!.channels]).toMatchObject([
      [CHANNEL, { ...alarmChannel, enableVibrate: true }],
      ['alarm-marimba', { ...alarmChannel, enableVibrate: false }],
    ]);
  });

  it.each([
    ['en-US', /^Alarm: Marimba.*, with vibration$/],
    ['es-MX', /^Alarma: Marimba.*, con vibración$/],
    ['de-AT', /^Wecker: Marimba.*, mit Vibration$/],
  ])('names a channel in the language of a phone set to %s', async (tag, name) => {
    const { phone, notifier, answer } = setUp('android', [tag]);
    const scheduling = notifier.schedule(RING, SEVEN);
    await vi.dynamicImportSettled();
    await answer(scheduling);
    expect(phone.android!.channels.get(CHANNEL)!.name).toMatch(name);
  });

  it('does not offer the prompt when notifications were switched off after it', async () => {
    const { phone, notifier, answer } = setUp('android');
    phone.system.describePermission = () => ({
      status: 'denied',
      granted: true,
      canAskAgain: true,
    });
    expect(await answer(notifier.getPermission())).toBe('denied');
  });

  it('finds nothing in the way of a tone that has no channel yet', async () => {
    const { notifier, answer } = setUp('android');
    expect(await answer(notifier.inspect(RING))).toEqual(CLEAR);
  });

  it.each([
    [{}, {}, {}],
    [{ exactAlarms: false }, {}, { inexactAlarms: true }],
    [{}, { importance: IMPORTANCE.NONE }, { channelBlocked: true }],
    [{}, { importance: IMPORTANCE.LOW }, { channelSilenced: true }],
    [{}, { sound: null }, { channelSilenced: true }],
    [{ interruptionFilter: 2 }, {}, { doNotDisturb: true }],
    [{ interruptionFilter: 2 }, { bypassDnd: true }, {}],
    [{ interruptionFilter: 3 }, { bypassDnd: true }, { doNotDisturb: true }],
    [{ interruptionFilter: 4 }, {}, {}],
  ])('reads settings %j and channel %j as %j', async (settings, channel, obstacles) => {
    const { phone, notifier, answer } = setUp('android');
    await answer(notifier.schedule(RING, SEVEN));
    Object.assign(phone.android!.settings, settings);
    Object.assign(phone.android!.channels.get(CHANNEL)!, channel);
    expect(await answer(notifier.inspect(RING))).toEqual({ ...CLEAR, ...obstacles });
  });

  it('opens the page that mends each obstacle, or the app’s own where there is none', async () => {
    const { phone, notifier, answer } = setUp('android');
    await answer(notifier.openSettings());
    await answer(notifier.openSettings({ obstacle: 'inexactAlarms', tone: RING }));
    await answer(notifier.openSettings({ obstacle: 'channelBlocked', tone: RING }));
    phone.android!.settings.interruptionFilter = 3;
    await answer(notifier.openSettings({ obstacle: 'doNotDisturb', tone: RING }));
    phone.bridge.suffer({ failureRates: { query: 1 } });
    await answer(notifier.openSettings());
    expect(inHand.openedPages).toEqual([
      ['android.settings.APP_NOTIFICATION_SETTINGS', 'app.morrowkin.alarm'],
      ['exact alarms'],
      ['android.settings.CHANNEL_NOTIFICATION_SETTINGS', 'app.morrowkin.alarm', CHANNEL],
      ['android.settings.SOUND_SETTINGS', 'app.morrowkin.alarm'],
      ['app'],
    ]);
  });
});

describe('on iOS alone', () => {
  it.each([
    [{}, { soundsOff: false, alertsOff: false }],
    [{ allowsSound: false }, { soundsOff: true, alertsOff: false }],
    [{ allowsAlert: false }, { soundsOff: false, alertsOff: true }],
    [{ allowsDisplayOnLockScreen: false }, { soundsOff: false, alertsOff: true }],
  ])('reads settings %j as %j, and claims nothing about Focus', async (settings, obstacles) => {
    const { phone, notifier, answer } = setUp('ios');
    Object.assign(phone.ios!.settings, settings);
    expect(await answer(notifier.inspect(RING))).toEqual(obstacles);
  });
});
