import type { Unsubscribe } from '../../../src/services/types/common';

export interface Watched<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function watched<Value>(value: Value): Watched<Value> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
