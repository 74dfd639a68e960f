import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Alarms: undefined;
  Reports: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Edits `alarmId`, or starts a new alarm from `copyOfId` or from the defaults. */
  AlarmEditor: { alarmId?: string; copyOfId?: string } | undefined;
  Report: { sessionId: string };
  Creature: { speciesId: string };
  Tonight: undefined;
  Silencers: undefined;
};
