import { formatValue } from '@/formatting/fieldValues';
import { isAttachmentField, type FormField } from '@/forms/fields';
import { createInitialValues } from '@/forms/initialValues';
import { getTableRows, isBlank } from '@/forms/values';
import type { Language } from '@/locales/i18n';
import type { Draft } from '@/stores/drafts';

type DraftContent = Pick<Draft, 'values' | 'uploads'>;

export interface Difference {
  field: FormField;
  ownText: string;
  otherText: string;
}

/** Numbers and table cells stay as typed, because those of a draft may be invalid. */
function formatAnswer(field: FormField, draft: DraftContent, language: Language): string {
  if (isAttachmentField(field)) {
    const uploads = draft.uploads.filter(({ fieldKey }) => fieldKey === field.key);
    return uploads.map(({ name }) => name).join('\n');
  }
  const value = createInitialValues([field], draft.values, [])[field.key];
  if (field.type === 'table') {
    const rows = getTableRows(value).filter((row) => !isBlank(row));
    return rows.map((row) => Object.values(row).filter(Boolean).join(' · ')).join('\n');
  }
  return field.type === 'number' ? String(value) : formatValue(field, value, language);
}

/** Lists the fields whose answers differ between two versions of a draft. */
export function listDifferences(
  fields: FormField[],
  own: DraftContent,
  other: DraftContent,
  language: Language,
): Difference[] {
  const ownValues = createInitialValues(fields, own.values, own.uploads);
  const otherValues = createInitialValues(fields, other.values, other.uploads);
  return fields
    .filter(({ key }) => JSON.stringify(ownValues[key]) !== JSON.stringify(otherValues[key]))
    .map((field) => ({
      field,
      ownText: formatAnswer(field, own, language),
      otherText: formatAnswer(field, other, language),
    }));
}
