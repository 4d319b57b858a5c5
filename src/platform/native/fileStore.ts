import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { Image } from 'react-native';

import type { FileStore } from '../fileStore';
import {
  getKeptDirectory,
  getTemporaryDirectory,
  prepareFile,
  prepareTemporaryFile,
} from './filePaths';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from disk. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

function deleteIfExists(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

export const fileStore: FileStore = {
  async keepFile(fileId, file) {
    const destination = prepareFile(getKeptDirectory(), fileId, file.name);
    await new File(file.uri).copy(destination, { overwrite: true });
  },

  async getKeptFileUri(fileId) {
    const directory = new Directory(getKeptDirectory(), fileId);
    return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
  },

  async deleteKeptFile(fileId) {
    deleteIfExists(new Directory(getKeptDirectory(), fileId));
  },

  async deleteKeptFiles() {
    deleteIfExists(getKeptDirectory());
  },

  async downloadFile({ fileId, name, url, headers }) {
    const file = prepareFile(getTemporaryDirectory(), fileId, name);
    if (!file.exists) {
      // Android leaves a partial file after a failure, so only a finished download gets the path.
      const download = prepareTemporaryFile(name);
      await File.downloadFileAsync(url, download, { headers });
      await download.move(file, { overwrite: true });
    }
    return file.uri;
  },

  async deleteTemporaryFiles() {
    deleteIfExists(getTemporaryDirectory());
  },

  async createTemporaryFile(name, mimeType, base64) {
    const file = prepareTemporaryFile(name);
    file.write(base64, { encoding: 'base64' });
    return { uri: file.uri, name, mimeType, sizeBytes: file.size };
  },

  async appendToFormData(formData, partName, { uri, name, mimeType }) {
    formData.append(partName, { uri, name, type: mimeType });
  },

  readBase64: (uri) => new File(uri).base64(),

  async verifyImage(uri) {
    await Image.getSize(uri);
  },

  async readAssetText(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).text();
  },
};
