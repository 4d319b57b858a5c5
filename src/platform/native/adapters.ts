import { socketPushGateway } from '@/realtime/socketPushGateway';

import type { PlatformAdapters } from '../adapters';
import { backgroundCheck } from './backgroundCheck';
import { biometrics } from './biometrics';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { SignaturePad } from './SignaturePad';
import { TimePicker } from './TimePicker';
import { WebView } from './WebView';

/** The entry point adds `localAlerts`, because importing Notifee throws in Expo Go. */
export const nativeAdapters: Omit<PlatformAdapters, 'localAlerts'> = {
  secureStorage,
  fileStore,
  filePicker,
  printer,
  shareSheet,
  pushGateway: socketPushGateway,
  backgroundCheck,
  biometrics,
  WebView,
  SignaturePad,
  TimePicker,
};
