// The configuration that the Expo projects in phone/ and preview/ share.

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { expo } = require('../app.json');

// The icons and config plugins apply only to a native build, and the route types to the root project.
const { name, slug, scheme, orientation, userInterfaceStyle, experiments } = expo;
const appConfig = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments: { ...experiments, typedRoutes: false },
};

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.assetExts.push('tiles');
  config.resolver.blockList.push(/[\\/]\.output[\\/]/);
  return config;
}

module.exports = { appConfig, createMetroConfig };
