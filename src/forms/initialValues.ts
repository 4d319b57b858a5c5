import type { AttachmentField, FieldValue, FormField, FormValues } from './fields';
import { isDate, isTime } from './validation';
import { createTableRow, getTableRows } from './values';

interface FieldAttachment {
  id: string;
  fieldKey: string | null;
}

export function getAttachmentValue(
  field: AttachmentField,
  attachments: FieldAttachment[],
): FieldValue {
  const ids = attachments.filter(({ fieldKey }) => fieldKey === field.key).map(({ id }) => id);
  return field.type === 'signature' ? (ids[0] ?? null) : ids;
}

function getInitialValue(
  field: FormField,
  savedValue: FieldValue | undefined,
  attachments: FieldAttachment[],
): FieldValue {
  const text = typeof savedValue === 'string' ? savedValue : '';
  switch (field.type) {
    case 'text':
    case 'longtext':
    case 'number':
    case 'email':
      return text;
    case 'date':
      return isDate(text) ? text : '';
    case 'time':
      return isTime(text) ? text : '';
    case 'dropdown':
      return field.choices.includes(text) ? text : '';
    case 'multiselect': {
      const savedChoices: unknown[] = Array.isArray(savedValue) ? savedValue : [savedValue];
      return field.choices.filter((choice) => savedChoices.includes(choice));
    }
    case 'checkbox':
      return savedValue === true;
    case 'rating':
      return typeof savedValue === 'number' ? savedValue : null;
    case 'table': {
      const rows = getTableRows(savedValue).map((cells) => createTableRow(field, cells));
      return rows.length > 0 ? rows : [createTableRow(field)];
    }
    case 'file':
    case 'image':
    case 'signature':
      return getAttachmentValue(field, attachments);
  }
}

/**
 * Returns a value for each of `fields`. `savedValues` may come from an older form version: a value
 * is kept by key if the field's input can still show it.
 */
export function createInitialValues(
  fields: FormField[],
  savedValues: FormValues,
  attachments: FieldAttachment[],
): FormValues {
  return Object.fromEntries(
    fields.map((field) => [field.key, getInitialValue(field, savedValues[field.key], attachments)]),
  );
}
