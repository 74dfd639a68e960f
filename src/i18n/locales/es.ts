import type { Copy } from '../copy';
import { achievements } from './es/achievements';
import { alarms } from './es/alarms';
import { backup } from './es/backup';
import { battle } from './es/battle';
import { channels } from './es/channels';
import { common } from './es/common';
import { creatures } from './es/creatures';
import { editor } from './es/editor';
import { greeting } from './es/greeting';
import { missions } from './es/missions';
import { notifications } from './es/notifications';
import { progress } from './es/progress';
import { reports } from './es/reports';
import { settings } from './es/settings';
import { sounds } from './es/sounds';
import { storage } from './es/storage';
import { tonight } from './es/tonight';
import { wake } from './es/wake';

export const es: Copy = {
  achievements,
  alarms,
  backup,
  battle,
  channels,
  common,
  creatures,
  editor,
  greeting,
  missions,
  notifications,
  progress,
  reports,
  settings,
  sounds,
  storage,
  tonight,
  wake,
};
