import type { Buffer } from 'node:buffer';
import process from 'node:process';
import { XML } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { version } from '../../package.json';
import { BUNDLED_SOUND_IDS } from '../../src/domain/sounds/bundled';
import { soundFileOf } from '../../src/notifications/expo/PlatformDelivery';
import { prebuild } from './prebuild';

let project: Awaited<ReturnType<typeof prebuild>>;

beforeAll(async () => {
  project = await prebuild();
}, 300_000);

afterAll(() => project?.remove());

function expectPlayableAsNotification(wav: Buffer) {
  const PCM = 1;
  const format = wav.indexOf('fmt ') + 8;
  const seconds = wav.readUInt32LE(wav.indexOf('data') + 4) / wav.readUInt32LE(format + 8);
  expect(wav.readUInt16LE(format)).toBe(PCM);
  expect(seconds).toBeGreaterThanOrEqual(25);
  expect(seconds).toBeLessThan(30);
}

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  type Element = { $: Record<string, string>; activity: Element[] };
  let manifest: Record<'uses-permission' | 'application', Element[]>;

  const permissions = (removed: boolean) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
      .sort();

  beforeAll(async () => {
    const parsed = await XML.parseXMLAsync(project.text(`${MAIN}/AndroidManifest.xml`));
    manifest = parsed.manifest as typeof manifest;
  });

  it('asks for what alarms and missions need, and nothing more', () => {
    expect(permissions(false)).toEqual([
      'ACTIVITY_RECOGNITION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('keeps libraries from adding the microphone, overlay, storage or push', () => {
    expect(permissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('leaves the revocable exact-alarm permission to Android 12', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: {
        'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
        'android:maxSdkVersion': '32',
      },
    });
  });

  it('allows no cloud backup', () => {
    expect(manifest.application[0]!.$['android:allowBackup']).toBe('false');
  });

  it('raises the database limit', () => {
    expect(project.text('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  it.each(BUNDLED_SOUND_IDS)('holds %s, safe from the resource shrinker', (id) => {
    expectPlayableAsNotification(project.bytes(`${MAIN}/res/raw/${soundFileOf(id)}`));
    expect(project.text(`${MAIN}/res/raw/morrowkin_keep.xml`)).toContain(`@raw/${id}`);
  });

  it('has its own notification icon', () => {
    expect(project.text(`${MAIN}/AndroidManifest.xml`)).toContain('@drawable/notification_icon');
  });

  it('keeps phones upright and lets tablets turn', () => {
    expect(manifest.application[0]!.activity[0]!.$['android:screenOrientation']).toBe('portrait');
    expect(project.text(`${MAIN}/java/app/morrowkin/alarm/MainActivity.kt`)).toMatch(
      /super\.onCreate\([^}]+smallestScreenWidthDp >= 600[^}]+SCREEN_ORIENTATION_FULL_USER/,
    );
  });
});

// Expo writes no iOS project on Windows.
describe.skipIf(process.platform === 'win32')('the iOS project', () => {
  const APP = 'ios/Morrowkin';
  const plist = (file: string) => parsePlist(project.text(`${APP}/${file}`));

  it('is entitled to time-sensitive alerts, and not to push', () => {
    expect(plist('Morrowkin.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('asks for motion alone, and has no background mode', () => {
    const keys = Object.keys(plist('Info.plist'));
    expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
      'NSMotionUsageDescription',
    ]);
  });

  it.each([
    ['en', 'steps'],
    ['es', 'pasos'],
    ['de', 'Schritte'],
  ])('explains the motion permission in %s', (language, word) => {
    expect(project.text(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`NSMotionUsageDescription"? = "Morrowkin .*${word}`),
    );
  });

  it('has the package’s version, follows the system’s theme, and lets only iPads turn', () => {
    const info = plist('Info.plist');
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Morrowkin',
      CFBundleShortVersionString: version,
      UIUserInterfaceStyle: 'Automatic',
    });
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });

  it('keeps the database and imported sounds out of iCloud', () => {
    expect(plist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(project.text(`${APP}/AppDelegate.swift`)).toContain('isExcludedFromBackup = true');
  });

  it.each(BUNDLED_SOUND_IDS)('holds %s as a resource', (id) => {
    expectPlayableAsNotification(project.bytes(`${APP}/${soundFileOf(id)}`));
    expect(project.text(`${APP}.xcodeproj/project.pbxproj`)).toContain(
      `${soundFileOf(id)} in Resources`,
    );
  });
});
