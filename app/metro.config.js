const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const aliases = require('./bundling/aliases');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: {
    // Through its `exports`, tslib gives ECharts a module that throws on import.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        name === 'tslib'
          ? {...context, unstable_enablePackageExports: false}
          : context,
        aliases[name] ?? name,
        platform,
      ),
  },
});
