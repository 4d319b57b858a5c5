import type { ComponentType } from 'react';

import type { BackgroundCheck } from './backgroundCheck';
import type { Biometrics } from './biometrics';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { LocalAlerts } from './localAlerts';
import type { Printer } from './printer';
import type { PushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { SignaturePadProps, TimePickerProps, WebViewProps } from './views';

/** The device capabilities that the entry point passes to the app. */
export interface PlatformAdapters {
  secureStorage: SecureStorage;
  fileStore: FileStore;
  filePicker: FilePicker;
  printer: Printer;
  shareSheet: ShareSheet;
  localAlerts: LocalAlerts;
  pushGateway: PushGateway;
  backgroundCheck: BackgroundCheck;
  biometrics: Biometrics;
  WebView: ComponentType<WebViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
