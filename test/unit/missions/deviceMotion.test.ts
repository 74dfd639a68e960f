import { Accelerometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { describe, expect, it, vi } from 'vitest';
import { deviceMotion } from '../../../src/services/device/motion';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: vi.fn(), addListener: vi.fn() },
  Pedometer: { getPermissionsAsync: vi.fn(), watchStepCount: vi.fn() },
}));

/** Makes a subscription deliver these events, and gives its `remove`. */
function deliver(subscribe, events) {
  const remove = vi.fn();
  subscribe.mockImplementation((listener) => {
    events.forEach(listener);
    return { remove };
  });
  return remove;
}

describe('motion on expo-sensors', () => {
  it.each([
    ['android', [1, 8, 13], [0, 7, 12]],
    ['ios', [7, 12], [7, 12]],
  ])('counts steps from zero on %s', (system, readings, expected) => {
    Platform.OS = system;
    const remove = deliver(
      Pedometer.watchStepCount,
      readings.map((steps) => ({ steps })),
    );
    const seen = [];
    deviceMotion.watchSteps((steps) => seen.push(steps))();
    expect(seen).toEqual(expected);
    expect(remove).toHaveBeenCalledOnce();
  });

  it('samples fifty times a second, giving a magnitude and milliseconds', () => {
    const remove = deliver(Accelerometer.addListener, [{ x: 1, y: -2, z: 2, timestamp: 4.5 }]);
    const seen = [];
    deviceMotion.watchAcceleration((sample) => seen.push(sample))();
    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
    expect(seen).toEqual([{ magnitude: 3, atMs: 4500 }]);
    expect(remove).toHaveBeenCalledOnce();
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'askable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, state) => {
    Pedometer.getPermissionsAsync.mockResolvedValue(response);
    expect(await deviceMotion.getPermission()).toBe(state);
  });
});
