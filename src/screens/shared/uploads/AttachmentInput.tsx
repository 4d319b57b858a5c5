import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/composites/Banner';
import { LabeledField, type FieldProps } from '@/components/composites/LabeledField';
import { Button } from '@/components/primitives/Button';
import type { IconName } from '@/components/primitives/Icon';
import { useFormatters } from '@/formatting/formatters';
import { MAX_ATTACHMENT_SIZE_BYTES } from '@/forms/attachmentLimits';
import { usePlatform } from '@/platform/PlatformProvider';
import type { Upload, UploadQueue } from '@/stores/uploadQueue';

import { UploadRow } from './UploadRow';
import { useAttachFiles, type FileSource } from './useAttachFiles';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  photos: 'images-outline',
  files: 'folder-outline',
};

interface AttachmentInputProps extends Omit<FieldProps, 'hint'> {
  queue: UploadQueue;
  /** The form field that the files belong to. */
  fieldKey?: string | null;
  maxCount: number;
  /** Whether an upload of `queue` counts toward `maxCount`. By default, each one does. */
  isCounted?: (upload: Upload) => boolean;
  sources?: FileSource[];
}

/** The files of one field, and the buttons that add more. */
export function AttachmentInput({
  queue,
  fieldKey = null,
  maxCount,
  isCounted = () => true,
  sources = ['camera', 'photos', 'files'],
  ...fieldProps
}: AttachmentInputProps) {
  const { t } = useTranslation('formFill');
  const { formatFileSize } = useFormatters();
  const { filePicker } = usePlatform();
  const uploads = useStore(queue.store, (state) => state.uploads);
  const { attachFiles, deniedSource, refusals } = useAttachFiles({
    addFile: (file) => queue.addFile(file, fieldKey),
    getFreeSlotCount: () => maxCount - queue.uploads.filter(isCounted).length,
    maxCount,
  });
  const count = uploads.filter(isCounted).length;
  const size = formatFileSize(MAX_ATTACHMENT_SIZE_BYTES);
  const hint = t(maxCount === 1 ? 'upload.singleLimit' : 'upload.limits', {
    count,
    max: maxCount,
    size,
  });

  return (
    <LabeledField {...fieldProps} hint={hint}>
      <View className="gap-2.5 pt-1">
        {uploads
          .filter((upload) => upload.fieldKey === fieldKey)
          .map((upload) => (
            <UploadRow key={upload.id} queue={queue} upload={upload} />
          ))}
        {refusals.length > 0 && <Banner tone="danger" message={refusals.join('\n')} />}
        {deniedSource && (
          <Banner
            tone="warning"
            message={t(`upload.denied.${deniedSource}`)}
            action={{ label: t('upload.openSettings'), onPress: () => filePicker.openSettings() }}
          />
        )}
        {count < maxCount && (
          <SourceButtons label={fieldProps.label} sources={sources} onPress={attachFiles} />
        )}
      </View>
    </LabeledField>
  );
}

interface SourceButtonsProps {
  label: string;
  sources: FileSource[];
  onPress: (source: FileSource) => Promise<void>;
}

function SourceButtons({ label, sources, onPress }: SourceButtonsProps) {
  const { t } = useTranslation('formFill');
  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.map((source) => (
        <Button
          key={source}
          variant="secondary"
          size="compact"
          icon={SOURCE_ICONS[source]}
          label={t(`upload.${source}`)}
          aria-label={t('upload.sourceLabel', { source: t(`upload.${source}`), label })}
          onPress={() => onPress(source)}
          className="grow"
        />
      ))}
    </View>
  );
}
