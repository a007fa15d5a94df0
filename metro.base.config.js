const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration that the app and the preview share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push('sql');

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    // NativeWind's default of 14 would make every rem-based size smaller on Android.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
