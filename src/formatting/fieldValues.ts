import {
  isAttachmentField,
  type AttachmentField,
  type FieldOfType,
  type FieldValue,
  type FormField,
  type TableColumn,
} from '@/forms/fields';
import { i18n, type Language } from '@/locales/i18n';
import type { AttachmentSummary, FlowDetail } from '@/services/generated';

import { FORMATTERS } from './formatters';

export type FieldGroup =
  | { kind: 'scalars'; fields: FormField[] }
  | { kind: 'table'; field: FieldOfType<'table'> }
  | { kind: 'attachments'; field: AttachmentField };

/** Splits `fields` into display sections, in order. Consecutive scalar fields share a section. */
export function groupFields(fields: FormField[]): FieldGroup[] {
  const groups: FieldGroup[] = [];
  for (const field of fields) {
    const lastGroup = groups.at(-1);
    if (field.type === 'table') {
      groups.push({ kind: 'table', field });
    } else if (isAttachmentField(field)) {
      groups.push({ kind: 'attachments', field });
    } else if (lastGroup?.kind === 'scalars') {
      lastGroup.fields.push(field);
    } else {
      groups.push({ kind: 'scalars', fields: [field] });
    }
  }
  return groups;
}

/** Returns the submitted `value` of a field or table cell as text. */
export function formatValue(
  { type }: FormField | TableColumn,
  value: FieldValue | undefined,
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'flowDetail', 'values');
  if (type === 'checkbox') return t(value ? 'yes' : 'no');
  if (value === null || value === undefined || value === '') return '';

  switch (type) {
    case 'number':
      return FORMATTERS[language].formatDecimal(String(value));
    case 'date':
      return FORMATTERS[language].formatDate(String(value));
    case 'rating':
      return t('rating', { rating: value });
    default:
      return Array.isArray(value) ? value.join(', ') : String(value);
  }
}

/** Returns the attachments of a file, image or signature field, in the order of its value. */
export function getFieldAttachments(flow: FlowDetail, field: FormField): AttachmentSummary[] {
  const attachmentIds = [flow.values[field.key]].flat();
  return attachmentIds.flatMap((id) =>
    flow.attachments.filter((attachment) => attachment.id === id),
  );
}
