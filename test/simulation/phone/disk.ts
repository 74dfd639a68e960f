import { Buffer } from 'node:buffer';

import type { Bridge } from './bridge';
import type { PhoneKind } from './notifications';

const MB = 1024 * 1024;
const ANDROID_READ_LIMIT = 2 * MB;

/** AsyncStorage. Each key is written by a call of its own, so a kill can come between any two. */
export function createDisk(kind: PhoneKind, bridge: Bridge) {
  const values = new Map<string, string>();

  function read(key: string) {
    const value = values.get(key) ?? null;
    const mayBeLarge = kind === 'android' && value !== null && value.length > MB / 2;
    if (mayBeLarge && Buffer.byteLength(value) > ANDROID_READ_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    values,
    asyncStorage: {
      getItem: (key: string) => bridge.call('read', key, () => read(key)),
      setItem: (key: string, value: string) =>
        bridge.call('write', key, () => void values.set(key, value)),
      removeItem: (key: string) => bridge.call('write', key, () => void values.delete(key)),
      getAllKeys: () => bridge.call('read', 'keys', () => [...values.keys()]),
    },
  };
}
