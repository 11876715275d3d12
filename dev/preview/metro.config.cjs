const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');
const defaultConfig = getDefaultConfig(projectRoot);

/** Replaces the renderer, and nothing else. Device fakes are passed in by index.js. */
function resolveRequest(context, moduleName, platform) {
  const name = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    name,
    platform,
  );
}

module.exports = mergeConfig(defaultConfig, {
  projectRoot,
  watchFolders: [projectRoot],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    assetExts: [...defaultConfig.resolver.assetExts, 'css'],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
