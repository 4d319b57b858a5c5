import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { LabeledField } from '@/components/composites/LabeledField';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { Typography } from '@/components/primitives/Typography';
import type { FieldOfType } from '@/forms/fields';
import { usePlatform } from '@/platform/PlatformProvider';
import { AttachmentImage } from '@/screens/shared/AttachmentThumbnail';
import { UploadRow } from '@/screens/shared/uploads/UploadRow';
import type { UploadQueue } from '@/stores/uploadQueue';

import { PAPER_COLOR, SignatureModal } from '../components/SignatureModal';
import { useField } from '../hooks/useField';

interface SignatureFieldProps {
  field: FieldOfType<'signature'>;
  queue: UploadQueue;
}

export function SignatureField({ field, queue }: SignatureFieldProps) {
  const { t } = useTranslation('formFill');
  const { fileStore } = usePlatform();
  const { value, labelProps, isInvalid } = useField<string | null>(field);
  const upload = useStore(queue.store, ({ uploads }) => uploads.find(({ id }) => id === value));
  const [isSigning, setIsSigning] = useState(false);

  function openPad() {
    Keyboard.dismiss();
    setIsSigning(true);
  }

  async function addSignature(base64: string) {
    const name = `${t('signature.fileName')}.png`;
    await queue.addFile(await fileStore.createTemporaryFile(name, 'image/png', base64), field.key);
  }

  return (
    <LabeledField {...labelProps}>
      {upload ? (
        <View className="gap-2.5">
          <View
            className="h-28 overflow-hidden rounded-input border border-divider"
            style={{ backgroundColor: PAPER_COLOR }}
          >
            <AttachmentImage attachment={upload} contentFit="contain" />
          </View>
          <UploadRow queue={queue} upload={upload} />
        </View>
      ) : (
        <Touchable
          aria-label={t('signature.addLabel', { label: field.label })}
          onPress={openPad}
          className={`items-center gap-1 rounded-input border border-dashed bg-input py-6 ${isInvalid ? 'border-danger' : 'border-input-border'}`}
        >
          <Icon name="create-outline" size={24} color="accent" />
          <Typography variant="label" color="accent">
            {t('signature.add')}
          </Typography>
        </Touchable>
      )}
      {isSigning && (
        <SignatureModal
          title={field.label}
          onSave={addSignature}
          onClose={() => setIsSigning(false)}
        />
      )}
    </LabeledField>
  );
}
