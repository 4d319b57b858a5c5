import type { FilePicker, PickResult } from '@/platform/filePicker';
import type { LocalFile } from '@/platform/fileStore';
import {
  getJpegName,
  isPhotoType,
  limitPhotoSize,
  PHOTO_QUALITY,
} from '@/platform/photoConversion';

import { createBlobFile } from './fileStore';

/** Store 'denied' under this localStorage key to see the app without camera access. */
const CAMERA_PERMISSION_KEY = 'dev.cameraPermission';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<LocalFile> {
  const image = await createImageBitmap(file, { imageOrientation: 'from-image' });
  const { width, height } = limitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return createBlobFile(jpeg, getJpegName(file.name));
}

async function importDocument(file: File): Promise<LocalFile> {
  return isPhotoType(file.type) ? convertToJpeg(file) : createBlobFile(file, file.name);
}

async function importFiles(
  files: File[],
  importFile: (file: File) => Promise<LocalFile>,
): Promise<PickResult> {
  return files.length === 0
    ? { status: 'cancelled' }
    : { status: 'picked', files: await Promise.all(files.map(importFile)) };
}

/** Every source is the browser's file chooser. */
export const filePicker: FilePicker = {
  async takePhoto() {
    if (localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied') {
      return { status: 'denied' };
    }
    return importFiles(await chooseFiles('image/*', false), convertToJpeg);
  },

  async pickPhotos({ maxCount }) {
    const files = await chooseFiles('image/*', maxCount > 1);
    return importFiles(files.slice(0, maxCount), convertToJpeg);
  },

  async pickDocuments({ mimeTypes, allowsMultiple }) {
    return importFiles(await chooseFiles(mimeTypes.join(','), allowsMultiple), importDocument);
  },

  openSettings: async () => localStorage.removeItem(CAMERA_PERMISSION_KEY),
};
