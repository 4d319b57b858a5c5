import type { PlatformAdapters } from '../adapters';
import type { PickResult } from '../filePicker';
import type { DownloadRequest, LocalFile } from '../fileStore';
import type { AlertPermission, LocalAlert } from '../localAlerts';
import { FakeSignaturePad, FakeTimePicker, FakeWebView } from './fakeViews';

export function createLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  return {
    uri: 'file:///cache/receipt.pdf',
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 84_000,
    ...overrides,
  };
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

function createFakeFileStore() {
  const keptUris = new Map<string, string>();
  return {
    keepFile: jest.fn(async (fileId: string, file: LocalFile) => {
      keptUris.set(fileId, `file:///documents/${fileId}/${file.name}`);
    }),
    getKeptFileUri: jest.fn(async (fileId: string) => keptUris.get(fileId) ?? null),
    deleteKeptFile: jest.fn(async (fileId: string) => void keptUris.delete(fileId)),
    deleteKeptFiles: jest.fn(async () => keptUris.clear()),
    downloadFile: jest.fn(
      async ({ fileId, name }: DownloadRequest) => `file:///cache/${fileId}/${name}`,
    ),
    createTemporaryFile: jest.fn(async (name: string, mimeType: string, base64: string) =>
      createLocalFile({ uri: `file:///cache/${name}`, name, mimeType, sizeBytes: base64.length }),
    ),
    deleteTemporaryFiles: jest.fn(async () => {}),
    appendToFormData: jest.fn(
      async (formData: FormData, partName: string, file: Omit<LocalFile, 'sizeBytes'>) =>
        formData.append(partName, file.name),
    ),
    readBase64: jest.fn(async (uri: string) => Buffer.from(uri).toString('base64')),
    verifyImage: jest.fn(async () => {}),
    readAssetText: jest.fn(async () => '<html></html>'),
  };
}

function createFakeFilePicker() {
  const cancelPick = async (): Promise<PickResult> => ({ status: 'cancelled' });
  return {
    takePhoto: jest.fn(cancelPick),
    pickPhotos: jest.fn(cancelPick),
    pickDocuments: jest.fn(cancelPick),
    openSettings: jest.fn(async () => {}),
  };
}

function createFakeLocalAlerts() {
  const listeners = new Set<(url: string) => void>();
  return {
    getPermission: jest.fn(async (): Promise<AlertPermission> => 'granted'),
    requestPermission: jest.fn(async (): Promise<AlertPermission> => 'granted'),
    showAlert: jest.fn(async (_alert: LocalAlert) => {}),
    clearAlerts: jest.fn(async () => {}),
    onPress(listener: (url: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressAlert: (url: string) => listeners.forEach((listener) => listener(url)),
  };
}

/** In-memory adapters whose methods are jest mocks. */
export function createFakeAdapters() {
  return {
    secureStorage: createFakeSecureStorage(),
    fileStore: createFakeFileStore(),
    filePicker: createFakeFilePicker(),
    printer: {
      repeatsTableHeaders: true,
      printToPdf: jest.fn(async (_html: string, name: string) =>
        createLocalFile({ uri: `file:///cache/${name}`, name }),
      ),
    },
    shareSheet: { shareFile: jest.fn(async () => {}) },
    localAlerts: createFakeLocalAlerts(),
    pushGateway: {
      register: jest.fn(async (_token: string) => {}),
      unregister: jest.fn(async () => {}),
      onMessage: jest.fn(() => () => {}),
    },
    backgroundCheck: {
      define: jest.fn(),
      schedule: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
    },
    biometrics: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
    },
    WebView: FakeWebView,
    SignaturePad: FakeSignaturePad,
    TimePicker: FakeTimePicker,
  } satisfies PlatformAdapters;
}
