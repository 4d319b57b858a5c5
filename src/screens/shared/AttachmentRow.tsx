import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import type { AttachmentFile } from '@/services/attachments';

import { AttachmentThumbnail } from './AttachmentThumbnail';

interface AttachmentRowProps {
  attachment: AttachmentFile;
  /** Replaces the file size, for example with a progress bar or an error. */
  subtitle?: ReactNode;
  /** Controls that replace the chevron. */
  trailing?: ReactNode;
}

/** Returns the props of a control that opens `attachment` in the viewer. */
export function useAttachmentLink({ id, name, mimeType, sizeBytes }: AttachmentFile) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  return {
    'aria-label': t('open', { name }),
    onPress: () =>
      navigation.navigate('AttachmentViewer', { attachment: { id, name, mimeType, sizeBytes } }),
  };
}

export function AttachmentRow({ attachment, subtitle, trailing }: AttachmentRowProps) {
  const { formatFileSize } = useFormatters();
  const link = useAttachmentLink(attachment);

  return (
    <View className="flex-row items-center">
      <Touchable {...link} className="flex-1 flex-row items-center gap-3">
        <AttachmentThumbnail attachment={attachment} />
        <View className="flex-1 gap-0.5">
          <Typography variant="label" numberOfLines={1} ellipsizeMode="middle">
            {attachment.name}
          </Typography>
          {subtitle ?? (
            <Typography variant="detail" color="textMuted">
              {formatFileSize(attachment.sizeBytes)}
            </Typography>
          )}
        </View>
        {!trailing && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {trailing}
    </View>
  );
}
