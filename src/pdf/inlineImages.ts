import type { FileStore } from '@/platform/fileStore';
import { getAttachmentUri, isImage, type AttachmentFile } from '@/services/attachments';

/** Data URIs by attachment id. iOS loads no file URL while it prints. */
export type InlineImages = ReadonlyMap<string, string>;

export class ImageLoadError extends Error {
  constructor(
    readonly imageName: string,
    cause?: unknown,
  ) {
    super(`Failed to load image "${imageName}"`, { cause });
  }
}

async function loadDataUri(fileStore: FileStore, image: AttachmentFile): Promise<string> {
  try {
    const uri = await getAttachmentUri(fileStore, image);
    // The printer would leave a gap for a damaged image, and report nothing.
    await fileStore.verifyImage(uri);
    return `data:${image.mimeType};base64,${await fileStore.readBase64(uri)}`;
  } catch (error) {
    throw new ImageLoadError(image.name, error);
  }
}

/** Loads every image among `attachments`, or rejects with `ImageLoadError`. */
export async function loadInlineImages(
  fileStore: FileStore,
  attachments: AttachmentFile[],
): Promise<InlineImages> {
  const entries = attachments
    .filter(isImage)
    .map(async (image) => [image.id, await loadDataUri(fileStore, image)] as const);
  return new Map(await Promise.all(entries));
}
