const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

// An invalid setting fails the production build here instead of crashing the app at launch.
const settings = tsx.require('./src/platform/settings.ts', module.filename).readSettings();

const config = getDefaultConfig(__dirname);
// Metro's cache key ignores inlined variables, so a build could otherwise reuse an earlier one's.
config.cacheVersion = JSON.stringify(settings);

module.exports = config;
