import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import type { AttachmentField } from '@/forms/fields';
import { AttachmentRow, useAttachmentLink } from '@/screens/shared/AttachmentRow';
import { AttachmentImage } from '@/screens/shared/AttachmentThumbnail';
import type { AttachmentSummary } from '@/services/generated';
import tokens from '@/theme/tokens.json';

import { ValueLabel } from './LabeledValue';

interface AttachmentProps {
  attachment: AttachmentSummary;
}

function PhotoTile({ attachment }: AttachmentProps) {
  return (
    <Touchable
      {...useAttachmentLink(attachment)}
      className="aspect-square w-[31%] items-center justify-center overflow-hidden rounded-tile bg-neutral-tint"
    >
      <Icon name="image-outline" size={24} color="textMuted" />
      <AttachmentImage attachment={attachment} contentFit="cover" />
    </Touchable>
  );
}

/** A signature is dark ink, so its background is white in both color schemes. */
function SignatureTile({ attachment }: AttachmentProps) {
  return (
    <Touchable
      {...useAttachmentLink(attachment)}
      className="h-24 overflow-hidden rounded-tile border border-divider"
    >
      <View className="flex-1 p-3" style={{ backgroundColor: tokens.colors.light.card }}>
        <View className="flex-1">
          <AttachmentImage attachment={attachment} contentFit="contain" />
        </View>
      </View>
    </Touchable>
  );
}

const ITEM_COMPONENTS = { file: AttachmentRow, image: PhotoTile, signature: SignatureTile };

interface AttachmentValueProps {
  field: AttachmentField;
  attachments: AttachmentSummary[];
}

export function AttachmentValue({ field, attachments }: AttachmentValueProps) {
  const Item = ITEM_COMPONENTS[field.type];
  return (
    <View className="gap-2">
      <ValueLabel>{field.label}</ValueLabel>
      <View className={`gap-2 ${field.type === 'image' ? 'flex-row flex-wrap' : ''}`}>
        {attachments.map((attachment) => (
          <Item key={attachment.id} attachment={attachment} />
        ))}
      </View>
    </View>
  );
}
