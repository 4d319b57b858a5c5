import type { FormField } from './fields';

const MAX_FLOW_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_SIZE_BYTES = 15 * 1024 * 1024;

const MIME_TYPE_BY_EXTENSION = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  pdf: 'application/pdf',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ppt: 'application/vnd.ms-powerpoint',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  odt: 'application/vnd.oasis.opendocument.text',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
  odp: 'application/vnd.oasis.opendocument.presentation',
};

// The server refuses HEIC, but the picker converts it to JPEG.
export const PICKABLE_MIME_TYPES = [
  ...new Set(Object.values(MIME_TYPE_BY_EXTENSION)),
  'image/heic',
];

/** Returns why the server would refuse `file`, judging by its name and size alone. */
export function getFileError(file: { name: string; sizeBytes: number }) {
  const name = file.name.toLowerCase();
  if (!Object.keys(MIME_TYPE_BY_EXTENSION).some((extension) => name.endsWith(`.${extension}`))) {
    return 'file_type_not_allowed';
  }
  return file.sizeBytes > MAX_ATTACHMENT_SIZE_BYTES ? 'file_too_large' : null;
}

/** Returns how many files a form's file and image fields share. Each signature reserves a slot. */
export function getMaxFileCount(fields: FormField[]): number {
  const signatureCount = fields.filter((field) => field.type === 'signature').length;
  return Math.max(0, MAX_FLOW_ATTACHMENT_COUNT - signatureCount);
}
