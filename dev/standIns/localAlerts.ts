import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AlertPermission, LocalAlerts } from '@/platform/localAlerts';

/** Store 'undetermined' or 'denied' under this key to see the app without the permission. */
const PERMISSION_KEY = 'dev.alertPermission';

async function getPermission(): Promise<AlertPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY);
  return permission === 'undetermined' || permission === 'denied' ? permission : 'granted';
}

/** Writes each alert to the console. */
export const localAlerts: LocalAlerts = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      await AsyncStorage.removeItem(PERMISSION_KEY);
    }
    return getPermission();
  },

  async showAlert({ title, body, url }) {
    console.info(`Local alert: ${title}: ${body} (${url})`);
  },

  clearAlerts: async () => {},
  onPress: () => () => {},
};
