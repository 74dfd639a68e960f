const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A ceiling, not a reservation. A restore holds the old and the new history side by side.
const LIMIT_MB = '256';

/** AsyncStorage stops at 6 MB on Android, which years of morning reports outgrow. */
module.exports = function withLargeDatabase(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      LIMIT_MB,
    );
    return mod;
  });
};
