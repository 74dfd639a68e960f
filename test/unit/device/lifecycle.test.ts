import { expect, it, vi } from 'vitest';
import { deviceLifecycle } from '../../../src/services/device/lifecycle';

const AppState = vi.hoisted(() => ({
  currentState: 'active',
  handlers: new Set<() => void>(),
  addEventListener(_type: string, handler: () => void) {
    this.handlers.add(handler);
    return { remove: () => this.handlers.delete(handler) };
  },
}));
vi.mock('react-native', () => ({ AppState }));

it.each([
  ['a system prompt on iOS', 'active', ['inactive', 'active'], []],
  ['locking an iPhone', 'active', ['inactive', 'background', 'inactive', 'active'], [false, true]],
  ['a launch that Android has not yet resumed', 'background', ['active', 'active'], [true]],
])('reports the changes of foreground in %s', (_situation, first, later, expected) => {
  const changes: boolean[] = [];
  AppState.currentState = first;
  const unsubscribe = deviceLifecycle.onChange((foreground) => changes.push(foreground));
  for (const state of later) {
    AppState.currentState = state;
    AppState.handlers.forEach((handler) => handler());
  }
  unsubscribe();

  expect(changes).toEqual(expected);
  expect(AppState.handlers.size).toBe(0);
});
