import { getMaxFileCount } from '@/forms/attachmentLimits';
import type { FieldOfType, FormField } from '@/forms/fields';
import { AttachmentInput } from '@/screens/shared/uploads/AttachmentInput';
import type { Upload, UploadQueue } from '@/stores/uploadQueue';

import { useField } from '../hooks/useField';

interface FileFieldProps {
  field: FieldOfType<'file' | 'image'>;
  /** All fields of the form, which share one attachment limit. */
  fields: FormField[];
  queue: UploadQueue;
}

export function FileField({ field, fields, queue }: FileFieldProps) {
  const { labelProps } = useField(field);
  const isSignature = ({ fieldKey }: Upload) =>
    fields.some(({ key, type }) => key === fieldKey && type === 'signature');
  return (
    <AttachmentInput
      {...labelProps}
      queue={queue}
      fieldKey={field.key}
      maxCount={getMaxFileCount(fields)}
      isCounted={(upload) => !isSignature(upload)}
      sources={field.type === 'image' ? ['camera', 'photos'] : undefined}
    />
  );
}
