const MAX_PHOTO_SIDE = 2560;

export const PHOTO_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, until its long side is at most MAX_PHOTO_SIDE pixels. */
export function limitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getJpegName(name: string): string {
  return `${name.replace(/\.[^.]+$/, '')}.jpg`;
}

/** Camera formats are converted. A PNG or GIF that was picked as a document stays unchanged. */
export function isPhotoType(mimeType: string): boolean {
  return ['image/jpeg', 'image/heic', 'image/heif'].includes(mimeType);
}
