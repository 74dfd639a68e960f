import { deferred } from '../components/deferred';
import { preloadSheets } from '../components/layout/Sheet';

export const ReportsScreen = deferred(
  async () => (await import('../screens/reports/ReportsScreen')).ReportsScreen,
);
export const ProgressScreen = deferred(
  async () => (await import('../screens/progress/ProgressScreen')).ProgressScreen,
);
export const SettingsScreen = deferred(
  async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen,
);
export const AlarmEditorScreen = deferred(
  async () => (await import('../screens/editor/AlarmEditorScreen')).AlarmEditorScreen,
);
export const ReportScreen = deferred(
  async () => (await import('../screens/reports/ReportScreen')).ReportScreen,
);
export const CreatureScreen = deferred(
  async () => (await import('../screens/progress/CreatureScreen')).CreatureScreen,
);
export const TonightScreen = deferred(
  async () => (await import('../screens/tonight/TonightScreen')).TonightScreen,
);
export const SilencersScreen = deferred(
  async () => (await import('../screens/settings/SilencersScreen')).SilencersScreen,
);
export const NapSheet = deferred(
  async () => (await import('../screens/alarms/components/NapSheet')).NapSheet,
);

/** The likeliest first. The sheets come last, since their libraries outweigh all the rest. */
export const SCREEN_WARM_UPS = [
  AlarmEditorScreen.preload,
  NapSheet.preload,
  TonightScreen.preload,
  ReportScreen.preload,
  CreatureScreen.preload,
  SilencersScreen.preload,
  preloadSheets,
];
