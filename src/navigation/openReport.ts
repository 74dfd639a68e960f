import type { NavigationAction, NavigationState } from '@react-navigation/native';
import { returnToTab } from './returnToTab';

export const openReport = (stack: NavigationState, sessionId: string): NavigationAction =>
  returnToTab(stack, 'Reports', [
    { key: `Report-${sessionId}`, name: 'Report', params: { sessionId } },
  ]);
