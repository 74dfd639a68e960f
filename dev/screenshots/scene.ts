import type { TestPhone } from '../../test/support/testPhone';
import type { Hands } from './hands';
import type { Setup } from './page/preparePhone';

export interface Scene {
  /** The phone before the app opens. By default a fresh install, on a Monday at 06:00. */
  setup?: Setup;
  /** Runs in the page just before the app opens, so it can use nothing from around it. */
  tamper?: (phone: TestPhone) => unknown;
  /** What the sleeper does to get here. */
  steps?: Step[];
  /** Each further screenful is captured too. */
  scrolls?: boolean;
  /** The screen ignores the theme, so one picture is enough. */
  alwaysNight?: boolean;
}

export type Step = (hands: Hands) => Promise<unknown>;

export type Scenes = Record<string, Scene>;

export const atNight = (scenes: Scenes): Scenes =>
  Object.fromEntries(
    Object.entries(scenes).map(([name, scene]) => [name, { ...scene, alwaysNight: true }]),
  );
