const { createMetroConfig } = require('../expo-project');

const config = createMetroConfig(__dirname);

// zustand's browser build uses `import.meta`, which is a syntax error in Metro's classic script.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    context,
    moduleName,
    moduleName.startsWith('zustand') ? 'android' : platform,
  );

module.exports = config;
