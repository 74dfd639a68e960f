import type { TabRoutes } from '../../navigation/routes';
import type { IconName } from '../common/Icon';

/** The filled icons. Each has an `-outline` twin. */
export const TAB_ICONS = {
  Alarms: 'alarm',
  Reports: 'stats-chart',
  Progress: 'paw',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, IconName>;
