const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]\.(venv|data)[\\/]/];
// Metro inlines EXPO_PUBLIC_* values but leaves them out of its cache key.
config.cacheVersion = `api-port-${process.env.EXPO_PUBLIC_API_PORT}`;

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
