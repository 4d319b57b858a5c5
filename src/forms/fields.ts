import type { FormDetail } from '@/services/generated';

export type FormField = FormDetail['fields'][number];
export type FieldOfType<Type extends FormField['type']> = Extract<FormField, { type: Type }>;
export type AttachmentField = FieldOfType<'file' | 'image' | 'signature'>;
export type TableColumn = FieldOfType<'table'>['columns'][number];

export type TableRow = Record<string, string>;
export type FieldValue = string | number | boolean | string[] | TableRow[] | null;
/** Values by field key, in the API's format. Those of a draft may be invalid. */
export type FormValues = Record<string, FieldValue>;

export function isAttachmentField(field: FormField): field is AttachmentField {
  return field.type === 'file' || field.type === 'image' || field.type === 'signature';
}

export function getNumberColumns(field: FieldOfType<'table'>): TableColumn[] {
  return field.columns.filter((column) => column.type === 'number');
}

export function getCellPath(fieldKey: string, rowIndex: number, columnKey: string): string {
  return `${fieldKey}.${rowIndex}.${columnKey}`;
}
