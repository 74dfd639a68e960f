const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Imported sounds live in the document folder, which iOS copies to iCloud unless it is marked.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var localOnly = URLResourceValues()
    localOnly.isExcludedFromBackup = true
    try? documents.setResourceValues(localOnly)`;

/** Keeps the sleeper's data out of Google's and Apple's cloud backups. */
module.exports = function withoutCloudBackup(config) {
  config.android.allowBackup = false;
  config.ios.infoPlist = { ...config.ios.infoPlist, RCTAsyncStorageExcludeFromBackup: true };

  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'morrowkin-no-cloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
};
