import type { Scenes } from './scene';
import { alarms } from './scenes/alarms';
import { editor } from './scenes/editor';
import { missions } from './scenes/missions';
import { progress } from './scenes/progress';
import { reports } from './scenes/reports';
import { settings } from './scenes/settings';
import { wake } from './scenes/wake';

/** Every screen, sheet, empty state and error state of the app. */
export const CATALOG = { alarms, editor, wake, missions, reports, progress, settings };

export const SCENES: Scenes = Object.assign({}, ...Object.values(CATALOG));
