import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { showToast } from '@/components/composites/Toast';
import { FieldError } from '@/components/primitives/FieldError';
import { IconButton } from '@/components/primitives/IconButton';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import { Typography } from '@/components/primitives/Typography';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MissingFileError, type Upload, type UploadQueue } from '@/stores/uploadQueue';

import { AttachmentRow } from '../AttachmentRow';

interface UploadRowProps {
  queue: UploadQueue;
  upload: Upload;
}

/** An attached file with its progress or failure, and the buttons that retry and remove it. */
export function UploadRow({ queue, upload }: UploadRowProps) {
  const { t } = useTranslation('formFill');
  const getErrorMessage = useErrorMessage();
  const error = useStore(queue.store, (state) => state.errors[upload.id]);
  const isMissing = error instanceof MissingFileError;
  const { id, name } = upload;

  function removeFile() {
    queue.removeFile(id).catch((reason: unknown) => showToast(getErrorMessage(reason), 'error'));
  }

  const buttons = (
    <View className="-mr-2.5 flex-row">
      {error && !isMissing ? (
        <IconButton
          icon="refresh"
          color="accent"
          label={t('upload.retry', { name })}
          onPress={() => queue.retryUpload(id)}
        />
      ) : null}
      <IconButton icon="close" label={t('upload.remove', { name })} onPress={removeFile} />
    </View>
  );
  const isPending = !upload.isUploaded && !error;

  return (
    <View className="gap-1">
      <AttachmentRow
        attachment={upload}
        subtitle={isPending ? <UploadProgress queue={queue} upload={upload} /> : undefined}
        trailing={buttons}
      />
      {error ? (
        <FieldError message={isMissing ? t('upload.missingFile') : getErrorMessage(error)} />
      ) : null}
    </View>
  );
}

function UploadProgress({ queue, upload }: UploadRowProps) {
  const { t } = useTranslation('formFill');
  const isOnline = useIsOnline();
  const fraction = useStore(queue.store, ({ transfer }) =>
    transfer?.id === upload.id ? transfer.fraction : null,
  );

  if (fraction === null) {
    return (
      <Typography variant="detail" color="textMuted">
        {t(isOnline ? 'upload.waiting' : 'upload.waitingOffline')}
      </Typography>
    );
  }
  return (
    <View className="py-1.5 pr-2">
      <ProgressBar
        label={t('upload.progress', { name: upload.name })}
        segments={[{ fraction, color: 'primary' }]}
      />
    </View>
  );
}
