import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile } from '../fileStore';

// Path separators, and characters that Android's URI parser or a receiving app refuses.
const UNSAFE_NAME_CHARACTERS = /[\\/:*?"<>|[\]^]/g;
// File systems allow 255 bytes, and a UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_NAME_LENGTH = 85;

export function getKeptDirectory(): Directory {
  return new Directory(Paths.document, 'kept');
}

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

function getSafeName(name: string): string {
  const safeName = name.replace(UNSAFE_NAME_CHARACTERS, '_');
  if (safeName.length <= MAX_NAME_LENGTH) {
    return safeName;
  }
  const extension = Paths.extname(safeName);
  return safeName.slice(0, MAX_NAME_LENGTH - extension.length) + extension;
}

/**
 * Creates the directory `parent`/`fileId` and returns the file `name` in it. Each file has its
 * own directory because the share sheet shows the name on disk, and names are not unique.
 */
export function prepareFile(parent: Directory, fileId: string, name: string): File {
  const directory = new Directory(parent, fileId);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, getSafeName(name));
}

export function prepareTemporaryFile(name: string): File {
  return prepareFile(getTemporaryDirectory(), randomUUID(), name);
}

/** Moves a library's output to the directory that `deleteTemporaryFiles` clears. */
export async function moveToTemporaryDirectory(
  source: Omit<LocalFile, 'sizeBytes'>,
): Promise<LocalFile> {
  const file = prepareTemporaryFile(source.name);
  await new File(source.uri).move(file);
  return { uri: file.uri, name: source.name, mimeType: source.mimeType, sizeBytes: file.size };
}
