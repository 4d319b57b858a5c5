const { version } = require('./package.json');
const { colors } = require('./src/theme/tokens.json');

const APPLICATION_ID = 'app.countersign.mobile';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Take a photo of a receipt or document to attach to your request.',
    NSPhotoLibraryUsageDescription: 'Choose a photo to attach to your request.',
    NSFaceIDUsageDescription: 'Unlock Countersign with Face ID.',
  },
  vi: {
    NSCameraUsageDescription: 'Chụp ảnh hóa đơn hoặc tài liệu để đính kèm vào yêu cầu của bạn.',
    NSPhotoLibraryUsageDescription: 'Chọn ảnh để đính kèm vào yêu cầu của bạn.',
    NSFaceIDUsageDescription: 'Mở khóa Countersign bằng Face ID.',
  },
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Countersign',
  slug: 'countersign',
  version,
  scheme: 'countersign',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: colors.light.summaryCard,
  icon: './src/assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, vi: { ios: PERMISSION_TEXTS.vi } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: PERMISSION_TEXTS.en,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/monochrome-icon.png',
      backgroundColor: colors.light.summaryCard,
    },
    // The template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    ],
  },
  plugins: [
    './plugins/withoutBackup',
    ['./plugins/withAccentColor', { light: colors.light.primary, dark: colors.dark.primary }],
    'expo-background-task',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: colors.light.background,
        dark: { backgroundColor: colors.dark.background },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Before Android 10, the camera also needs WRITE_EXTERNAL_STORAGE.
          minSdkVersion: 29,
          usesCleartextTraffic: false,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
  ],
};
