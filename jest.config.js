const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  'nativewind',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: {
      // The platform presets omit the project's Babel configuration.
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file includes the Babel transform of React Native when the cache is cold.
  testTimeout: 60_000,
  // A worker grows past 1 GB otherwise, and can then take longer to exit than the 500 ms jest allows.
  workerIdleMemoryLimit: '600MB',
};
