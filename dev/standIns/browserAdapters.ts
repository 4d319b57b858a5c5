import type { PlatformAdapters } from '@/platform/adapters';
import { socketPushGateway } from '@/realtime/socketPushGateway';

import { filePicker } from './filePicker';
import { createBlobFile, fileStore } from './fileStore';
import { localAlerts } from './localAlerts';
import { SignaturePad } from './SignaturePad';
import { TimePicker } from './TimePicker';
import { WebView } from './WebView';

export const browserAdapters: PlatformAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  fileStore,
  filePicker,
  printer: {
    repeatsTableHeaders: true,
    // A page cannot write a PDF, so the result is the HTML that the phone would print.
    printToPdf: async (html, name) =>
      createBlobFile(new Blob([html], { type: 'text/html' }), `${name}.html`),
  },
  shareSheet: {
    // Sharing is a browser download.
    shareFile: async ({ uri, name }) =>
      Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  },
  localAlerts,
  pushGateway: socketPushGateway,
  backgroundCheck: { define: () => {}, schedule: async () => {}, cancel: async () => {} },
  biometrics: {
    isAvailable: async () => true,
    authenticate: async (promptMessage) => window.confirm(promptMessage),
  },
  WebView,
  SignaturePad,
  TimePicker,
};
