import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { filePicker } from './filePicker';
import { fileStore } from './fileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const DOCUMENT_OPTIONS = { mimeTypes: ['*/*'], allowsMultiple: true };

async function createSourceUri() {
  return (await fileStore.createTemporaryFile('source', 'text/plain', 'aGk=')).uri;
}

function mockManipulator(size = { width: 800, height: 600 }) {
  const saveAsync = async () => ({ uri: await createSourceUri() });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

async function mockLibraryPhoto() {
  const asset = { uri: await createSourceUri(), fileName: 'IMG_0042.HEIC' };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });
  return asset;
}

async function mockDocument(name, mimeType) {
  const asset = { uri: await createSourceUri(), name, mimeType };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });
}

it('reports a denied camera permission', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await filePicker.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a cancelled camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.takePhoto()).toEqual({ status: 'cancelled' });
});

it('converts a library photo to JPEG', async () => {
  mockManipulator();
  await mockLibraryPhoto();

  const { files } = await filePicker.pickPhotos({ maxCount: 3 });

  expect(files).toMatchObject([{ name: 'IMG_0042.jpg', mimeType: 'image/jpeg', sizeBytes: 2 }]);
});

it.each([
  [
    { width: 3024, height: 4032 },
    { width: 1920, height: 2560 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('resizes a photo of %j to %j', async (size, expectedSize) => {
  const context = mockManipulator(size);
  await mockLibraryPhoto();

  await filePicker.pickPhotos({ maxCount: 1 });

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it("deletes the picker's unconverted copy", async () => {
  mockManipulator();
  const asset = await mockLibraryPhoto();

  await filePicker.pickPhotos({ maxCount: 1 });

  expect(new File(asset.uri).exists).toBe(false);
});

it('returns a document unchanged', async () => {
  await mockDocument('Quote.pdf', 'application/pdf');

  const { files } = await filePicker.pickDocuments(DOCUMENT_OPTIONS);

  expect(files).toMatchObject([{ name: 'Quote.pdf', mimeType: 'application/pdf', sizeBytes: 2 }]);
});

it('converts a photo that was picked as a document', async () => {
  mockManipulator();
  await mockDocument('Scan.heic', 'image/heic');

  const { files } = await filePicker.pickDocuments(DOCUMENT_OPTIONS);

  expect(files).toMatchObject([{ name: 'Scan.jpg', mimeType: 'image/jpeg' }]);
});
