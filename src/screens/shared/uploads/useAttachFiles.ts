import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/formatters';
import {
  PICKABLE_MIME_TYPES,
  getFileError,
  MAX_ATTACHMENT_SIZE_BYTES,
} from '@/forms/attachmentLimits';
import type { FilePicker, PickResult } from '@/platform/filePicker';
import type { LocalFile } from '@/platform/fileStore';
import { usePlatform } from '@/platform/PlatformProvider';

export type FileSource = 'camera' | 'photos' | 'files';

interface AttachFilesOptions {
  addFile: (file: LocalFile) => Promise<void>;
  getFreeSlotCount: () => number;
  maxCount: number;
}

function pickFiles(picker: FilePicker, source: FileSource, maxCount: number): Promise<PickResult> {
  switch (source) {
    case 'camera':
      return picker.takePhoto();
    case 'photos':
      return picker.pickPhotos({ maxCount });
    case 'files':
      return picker.pickDocuments({ mimeTypes: PICKABLE_MIME_TYPES, allowsMultiple: maxCount > 1 });
  }
}

/** Opens a system picker and adds the files that are within the limits. */
export function useAttachFiles({ addFile, getFreeSlotCount, maxCount }: AttachFilesOptions) {
  const { t } = useTranslation('formFill');
  const { formatFileSize } = useFormatters();
  const { filePicker } = usePlatform();
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null);
  const [refusals, setRefusals] = useState<string[]>([]);

  function getRefusal(file: LocalFile): string | null {
    const errorCode = getFileError(file);
    if (errorCode) {
      const size = formatFileSize(MAX_ATTACHMENT_SIZE_BYTES);
      return t(`upload.${errorCode}`, { name: file.name, size });
    }
    return getFreeSlotCount() > 0 ? null : t('upload.tooMany', { name: file.name, max: maxCount });
  }

  async function attachFiles(source: FileSource): Promise<void> {
    const messages: string[] = [];
    try {
      const result = await pickFiles(filePicker, source, getFreeSlotCount());
      setDeniedSource(result.status === 'denied' ? source : null);
      for (const file of result.status === 'picked' ? result.files : []) {
        const refusal = getRefusal(file);
        if (refusal) messages.push(refusal);
        else await addFile(file);
      }
    } catch {
      messages.push(t('upload.notKept'));
    }
    setRefusals(messages);
  }

  return { attachFiles, deniedSource, refusals };
}
