const path = require('node:path');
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

// The demo and the screenshots start the same app from entries of their own.
if (process.env.WEB_ENTRY) {
  const usualEntry = path.join(__dirname, 'index.web.ts');
  const filePath = path.join(__dirname, process.env.WEB_ENTRY);
  config.resolver.resolveRequest = (context, name, platform) => {
    const resolved = context.resolveRequest(context, name, platform);
    return resolved.filePath === usualEntry ? { ...resolved, filePath } : resolved;
  };
}

module.exports = config;
