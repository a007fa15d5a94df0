const path = require('node:path');

const createMetroConfig = require('../metro.base.config');

// NativeWind evaluates the phone app's app.config.ts, which requires this for a production build.
process.env.FEEDBACK_EMAIL ??= 'feedback@example.com';

const config = createMetroConfig(__dirname);
config.watchFolders.push(path.dirname(__dirname));
config.resolver.assetExts.push('wasm');

module.exports = config;
