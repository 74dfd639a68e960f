import { Accelerometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { SECOND } from '../../domain/time/units';
import type { PermissionState } from '../types/common';
import type { Motion } from '../types/Motion';

const SAMPLE_INTERVAL_MS = 20;

function permissionOf({ granted, canAskAgain }: Pedometer.PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const deviceMotion: Motion = {
  hasPedometer: () => Pedometer.isAvailableAsync(),
  hasAccelerometer: () => Accelerometer.isAvailableAsync(),
  getPermission: async () => permissionOf(await Pedometer.getPermissionsAsync()),
  requestPermission: async () => permissionOf(await Pedometer.requestPermissionsAsync()),

  watchSteps(listener) {
    // Android's counter reports as soon as it is watched, and the library calls that reading 1.
    const headStart = Platform.OS === 'android' ? 1 : 0;
    const subscription = Pedometer.watchStepCount(({ steps }) => listener(steps - headStart));
    return () => subscription.remove();
  },

  watchAcceleration(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ magnitude: Math.hypot(x, y, z), atMs: timestamp * SECOND }),
    );
    return () => subscription.remove();
  },
};
