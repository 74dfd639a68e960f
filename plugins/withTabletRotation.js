const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FREE_TABLETS = `    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/**
 * Phones stay upright, or they would turn while held in bed or shaken. iOS has a key that frees
 * tablets; Android's manifest has one orientation for all devices, so the activity decides.
 */
module.exports = function withTabletRotation(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FREE_TABLETS,
      tag: 'morrowkin-tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
};
