import { Asset } from 'expo-asset';

import type { FileStore, LocalFile } from '@/platform/fileStore';

// The Cache API keeps blobs across a reload, as the phone's directories do across a restart.
const KEPT_CACHE = 'kept-files';
const DOWNLOAD_CACHE = 'downloads';

const objectUrls = new Map<string, string>();

export function createBlobFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

async function fetchResponse(url: string, headers?: Record<string, string>): Promise<Response> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response;
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  return (await fetchResponse(url, headers)).blob();
}

async function storeBlob(cacheName: string, fileId: string, blob: Blob): Promise<void> {
  await (await caches.open(cacheName)).put(`/${fileId}`, new Response(blob));
}

/** A file's URI must be stable, as a path is: an image reloads whenever its URI changes. */
function getObjectUrl(fileId: string, blob: Blob): string {
  const objectUrl = objectUrls.get(fileId) ?? URL.createObjectURL(blob);
  objectUrls.set(fileId, objectUrl);
  return objectUrl;
}

async function getStoredUri(cacheName: string, fileId: string): Promise<string | null> {
  const response = await caches.match(`/${fileId}`, { cacheName });
  return response ? getObjectUrl(fileId, await response.blob()) : null;
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function getBase64(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export const fileStore: FileStore = {
  keepFile: async (fileId, file) => storeBlob(KEPT_CACHE, fileId, await fetchBlob(file.uri)),
  getKeptFileUri: (fileId) => getStoredUri(KEPT_CACHE, fileId),

  async deleteKeptFile(fileId) {
    await (await caches.open(KEPT_CACHE)).delete(`/${fileId}`);
  },

  async deleteKeptFiles() {
    await caches.delete(KEPT_CACHE);
  },

  async downloadFile({ fileId, url, headers }) {
    const storedUri = await getStoredUri(DOWNLOAD_CACHE, fileId);
    if (storedUri) {
      return storedUri;
    }
    const blob = await fetchBlob(url, headers);
    await storeBlob(DOWNLOAD_CACHE, fileId, blob);
    return getObjectUrl(fileId, blob);
  },

  async createTemporaryFile(name, mimeType, base64) {
    return createBlobFile(await fetchBlob(`data:${mimeType};base64,${base64}`), name);
  },

  async deleteTemporaryFiles() {
    await caches.delete(DOWNLOAD_CACHE);
  },

  async appendToFormData(formData, partName, { uri, name }) {
    // React Native's FormData percent-encodes the file name.
    formData.append(partName, await fetchBlob(uri), encodeURIComponent(name));
  },

  readBase64: async (uri) => getBase64(await readDataUrl(await fetchBlob(uri))),

  async verifyImage(uri) {
    await createImageBitmap(await fetchBlob(uri));
  },

  async readAssetText(assetModule) {
    return (await fetchResponse(Asset.fromModule(assetModule).uri)).text();
  },
};
