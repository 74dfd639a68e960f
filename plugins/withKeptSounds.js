const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Notification sounds are looked up by name, so Android's resource shrinker takes them for unused. */
module.exports = function withKeptSounds(config) {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  const resources = sounds.map((file) => `@raw/${path.parse(file).name}`).join(',');

  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/raw');
      await fs.mkdir(folder, { recursive: true });
      // The bundler writes a keep.xml of its own, which would replace one of the same name.
      await fs.writeFile(
        path.join(folder, 'morrowkin_keep.xml'),
        `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${resources}" />\n`,
      );
      return mod;
    },
  ]);
};
