import { achievements } from './en/achievements';
import { alarms } from './en/alarms';
import { backup } from './en/backup';
import { battle } from './en/battle';
import { channels } from './en/channels';
import { common } from './en/common';
import { creatures } from './en/creatures';
import { editor } from './en/editor';
import { greeting } from './en/greeting';
import { missions } from './en/missions';
import { notifications } from './en/notifications';
import { progress } from './en/progress';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { sounds } from './en/sounds';
import { storage } from './en/storage';
import { tonight } from './en/tonight';
import { wake } from './en/wake';

export const en = {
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
