const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

// Metro inlines the EXPO_PUBLIC_ variables, so a missing one has to stop it here. The check cannot
// be in app.config.ts, which `expo export` evaluates before it loads the .env files.
const appConfig = tsx.require('./lib/config.ts', __filename).readConfig();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tiles');
// Otherwise a build could reuse cached modules that hold the values of an earlier build.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = config;
