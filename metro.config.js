const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

// An invalid setting fails the production build here instead of crashing the app at launch.
tsx.require('./src/platform/settings.ts', module.filename).readSettings();

module.exports = getDefaultConfig(__dirname);
