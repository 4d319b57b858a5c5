import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '8000';

/** The API runs on the computer that serves the bundle. */
export function getDevApiUrl(): string {
  const bundleUrl =
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return `http://${new URL(bundleUrl).hostname}:${port}`;
}
