import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { useAttachmentUri } from '@/hooks/attachments';
import { isImage, isPdf, type AttachmentFile } from '@/services/attachments';
import type { Tone } from '@/theme/colors';

const SPREADSHEET_TYPE_PATTERN = /spreadsheet|excel/;
const PRESENTATION_TYPE_PATTERN = /presentation|powerpoint/;

export function getAttachmentIcon(attachment: AttachmentFile): { icon: IconName; tone: Tone } {
  if (isImage(attachment)) return { icon: 'image-outline', tone: 'info' };
  if (isPdf(attachment)) return { icon: 'document-outline', tone: 'danger' };
  if (SPREADSHEET_TYPE_PATTERN.test(attachment.mimeType)) {
    return { icon: 'grid-outline', tone: 'success' };
  }
  if (PRESENTATION_TYPE_PATTERN.test(attachment.mimeType)) {
    return { icon: 'easel-outline', tone: 'accent' };
  }
  return { icon: 'document-text-outline', tone: 'info' };
}

interface AttachmentImageProps {
  attachment: AttachmentFile;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent once the image has loaded. */
export function AttachmentImage({ attachment, contentFit }: AttachmentImageProps) {
  const { data: uri } = useAttachmentUri(attachment);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={attachment.name}
      contentFit={contentFit}
      // A copy in the library's disk cache would outlive sign-out.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The image itself, or the icon of the file's type. */
export function AttachmentThumbnail({ attachment }: { attachment: AttachmentFile }) {
  return (
    <View className="overflow-hidden rounded-tile">
      <IconTile {...getAttachmentIcon(attachment)} />
      {isImage(attachment) && <AttachmentImage attachment={attachment} contentFit="cover" />}
    </View>
  );
}
