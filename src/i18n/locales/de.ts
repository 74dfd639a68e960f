import type { Copy } from '../copy';
import { achievements } from './de/achievements';
import { alarms } from './de/alarms';
import { backup } from './de/backup';
import { battle } from './de/battle';
import { channels } from './de/channels';
import { common } from './de/common';
import { creatures } from './de/creatures';
import { editor } from './de/editor';
import { greeting } from './de/greeting';
import { missions } from './de/missions';
import { notifications } from './de/notifications';
import { progress } from './de/progress';
import { reports } from './de/reports';
import { settings } from './de/settings';
import { sounds } from './de/sounds';
import { storage } from './de/storage';
import { tonight } from './de/tonight';
import { wake } from './de/wake';

export const de: Copy = {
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
