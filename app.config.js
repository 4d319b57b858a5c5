const NAVY = '#12294D';
const APPLICATION_ID = 'app.countersign.mobile';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Countersign',
  slug: 'countersign',
  version: require('./package.json').version,
  scheme: 'countersign',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: [
    ['expo-splash-screen', { image: './src/assets/splash-icon.png', backgroundColor: NAVY }],
  ],
};
