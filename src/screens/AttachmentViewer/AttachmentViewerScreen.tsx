import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { QueryFallback } from '@/components/composites/QueryFallback';
import { showToast } from '@/components/composites/Toast';
import { ScreenFrame } from '@/components/layouts/ScreenFrame';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { useFormatters } from '@/formatting/formatters';
import { useAttachmentUri } from '@/hooks/attachments';
import type { StackScreenProps } from '@/navigation/routes';
import { usePlatform } from '@/platform/PlatformProvider';
import { getAttachmentIcon } from '@/screens/shared/AttachmentThumbnail';
import { isImage, isPdf, type AttachmentFile } from '@/services/attachments';

import { ImagePreview } from './components/ImagePreview';
import { LoadingPreview } from './components/LoadingPreview';
import { PdfPreview, type PdfPosition, type PreviewFailure } from './components/PdfPreview';

function useShareAttachment({ name, mimeType }: AttachmentFile) {
  const { t } = useTranslation('attachments');
  const { shareSheet } = usePlatform();
  return useMutation({
    mutationFn: (uri: string) => shareSheet.shareFile({ uri, name, mimeType }),
    onError: () => showToast(t('shareFailed'), 'error'),
  });
}

interface PreviewProps {
  attachment: AttachmentFile;
  uri: string;
  failure: PreviewFailure | null;
  onFailure: (failure: PreviewFailure) => void;
  onPositionChange: (position: PdfPosition) => void;
}

function Preview({ attachment, uri, failure, onFailure, onPositionChange }: PreviewProps) {
  const { t } = useTranslation('attachments');
  const { name } = attachment;

  if (failure) {
    const icon = failure === 'passwordProtected' ? 'lock-closed-outline' : 'alert-circle-outline';
    return (
      <EmptyMessage
        icon={icon}
        tone="warning"
        title={t('previewFailed')}
        description={t(failure)}
      />
    );
  }
  if (isImage(attachment)) {
    return <ImagePreview uri={uri} name={name} onError={() => onFailure('unreadable')} />;
  }
  if (isPdf(attachment)) {
    return (
      <PdfPreview uri={uri} name={name} onPositionChange={onPositionChange} onFailure={onFailure} />
    );
  }
  return (
    <EmptyMessage
      {...getAttachmentIcon(attachment)}
      title={t('ready')}
      description={t('noPreview')}
    />
  );
}

export function AttachmentViewerScreen({ route }: StackScreenProps<'AttachmentViewer'>) {
  const { attachment } = route.params;
  const { t } = useTranslation('attachments');
  const { formatFileSize } = useFormatters();
  const query = useAttachmentUri(attachment);
  const share = useShareAttachment(attachment);
  const [position, setPosition] = useState<PdfPosition | null>(null);
  const [failure, setFailure] = useState<PreviewFailure | null>(null);

  const header = {
    title: attachment.name,
    subtitle: position ? t('page', { ...position }) : formatFileSize(attachment.sizeBytes),
  };
  const uri = query.data;
  if (!uri) {
    return (
      <ScreenFrame {...header}>
        <QueryFallback query={query} skeleton={<LoadingPreview />} />
      </ScreenFrame>
    );
  }

  const hasPreview = !failure && (isImage(attachment) || isPdf(attachment));
  const shareProps = { isDisabled: share.isPending, onPress: () => share.mutate(uri) };
  return (
    <ScreenFrame
      {...header}
      action={hasPreview && <IconButton icon="share-outline" label={t('share')} {...shareProps} />}
      footer={
        !hasPreview && <Button icon="open-outline" label={t('openElsewhere')} {...shareProps} />
      }
    >
      <Preview
        attachment={attachment}
        uri={uri}
        failure={failure}
        onFailure={setFailure}
        onPositionChange={setPosition}
      />
    </ScreenFrame>
  );
}
