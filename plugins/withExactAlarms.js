const { withAndroidManifest } = require('expo/config-plugins');

// From Android 13 an alarm clock is given the first at install. Android 12 knows only the second.
const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without one of these, expo-notifications silently schedules alarms that may come late. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const names = PERMISSIONS.map((permission) => permission['android:name']);
    const others = manifest['uses-permission'].filter(
      ({ $ }) => !names.includes($['android:name']),
    );
    manifest['uses-permission'] = [...others, ...PERMISSIONS.map(($) => ({ $ }))];
    return mod;
  });
};
