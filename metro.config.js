const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

// Metro inlines the EXPO_PUBLIC_ variables, so a missing one has to stop it here. The check cannot
// be in app.config.ts, which `expo export` evaluates before it loads the .env files.
tsx.require('./lib/config.ts', __filename).readConfig();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tiles');

module.exports = config;
