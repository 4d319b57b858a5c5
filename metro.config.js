const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro inlines EXPO_PUBLIC_* values but leaves them out of its cache key.
config.cacheVersion = `api-url-${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
