import type { NotificationRequestInput } from 'expo-notifications';

import appConfig from '../../../app.json';

export type PhoneKind = 'android' | 'ios';

export type Request = NotificationRequestInput & { identifier: string };

/** Why the phone did not let a notification be heard at its time. */
export type Hindrance =
  | 'switchedOff'
  | 'forceStopped'
  | 'exactAlarmsRevoked'
  | 'notificationsOff'
  | 'channelMuted'
  | 'smallTrayFull'
  | 'trayFull';

export interface Pending {
  request: Request;
  /** When the app asked for it, by the phone's clock. */
  dueAt: number;
  /** When the phone will get round to it. */
  firesAt: number;
  /** Set once the system has dropped an alarm that the library still lists. */
  dropped?: Hindrance;
}

export interface Shown {
  request: Request;
  date: number;
}

/** What both systems keep for an app. It outlives the app's process. */
export interface NotificationCenter {
  permission: 'unasked' | 'granted' | 'denied';
  pending: Map<string, Pending>;
  tray: Map<string, Shown>;
  /** The most that were ever pending at once. */
  mostPending: number;
}

/** A file built into the app, the system's own tone, or nothing and the reason. */
export type Presentation = { sound: string } | { hindrance: Hindrance };

/** What differs between the two systems. */
export interface NotificationSystem {
  /** Null for a time that has passed, which is accepted and never comes. */
  admit(request: Request): Pending | null;
  present(shown: Shown): Presentation;
  describePermission(): object;
  afterBoot(): void;
  afterClockChange(byMs: number): void;
}

export const SYSTEM_TONE = 'default';

const [, { sounds }] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications') as [
  string,
  { sounds: string[] },
];

/** Either system plays its own short tone in place of a file that was not built into the app. */
export const resolveSound = (name: unknown) =>
  sounds.some((file) => file.endsWith(`/${name}`)) ? (name as string) : SYSTEM_TONE;

export const sessionOf = (request: Request) =>
  (request.content.data?.sessionId as string | undefined) ?? null;
