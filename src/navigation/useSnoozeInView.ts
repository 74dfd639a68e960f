import { useEffect } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { returnToTab } from './returnToTab';
import { useStackNavigation } from './useStackNavigation';

/** A snooze leads to its countdown, wherever the app was left the day before. */
export function useSnoozeInView(): void {
  const { store } = useRuntime();
  const navigation = useStackNavigation();
  useEffect(
    () =>
      store.subscribe((action) => {
        if (action.type !== 'wake/settleSnooze' || !action.armed) return;
        navigation.dispatch((stack) => returnToTab(stack, 'Alarms'));
      }),
    [navigation, store],
  );
}
