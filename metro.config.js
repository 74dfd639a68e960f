const { getDefaultConfig } = require('expo/metro-config');

// Expo's development server calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the ringing screen waits for nothing that it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
