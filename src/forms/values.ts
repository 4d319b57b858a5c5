import {
  getNumberColumns,
  type FieldOfType,
  type FieldValue,
  type FormField,
  type FormValues,
  type TableRow,
} from './fields';
import { getNumberError } from './numbers';
import { sumColumn } from './totals';

export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') {
    return value.trim() === '';
  }
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).every(isBlank);
  }
  return value === null || value === undefined;
}

export function getTableRows(value: FieldValue | undefined): TableRow[] {
  return Array.isArray(value) ? value.filter((row) => typeof row === 'object') : [];
}

/** Returns a row with a cell for each column of `field`, taken from `cells` or blank. */
export function createTableRow(field: FieldOfType<'table'>, cells: TableRow = {}): TableRow {
  return Object.fromEntries(field.columns.map(({ key }) => [key, cells[key] ?? '']));
}

/** Returns the value of the first text field. */
export function getTitle(fields: FormField[], values: FormValues): string | null {
  const titleField = fields.find((field) => field.type === 'text');
  const value = titleField && values[titleField.key];
  return typeof value === 'string' && !isBlank(value) ? value.trim() : null;
}

/** Returns the first total of the first table that has rows and a number column. */
export function getTotalAmount(fields: FormField[], values: FormValues): string | null {
  for (const field of fields) {
    const [column] = field.type === 'table' ? getNumberColumns(field) : [];
    if (column && !isBlank(values[field.key])) {
      return sumColumn(getTableRows(values[field.key]), column.key);
    }
  }
  return null;
}

/** Reduces `values` to their amounts: valid numbers, and each table as one row of its totals. */
export function getAmounts(fields: FormField[], values: FormValues): FormValues {
  const amounts: FormValues = {};
  for (const field of fields) {
    const value = values[field.key];
    if (field.type === 'number' && typeof value === 'string' && getNumberError(value) === null) {
      amounts[field.key] = value;
    }
    if (field.type === 'table') {
      const rows = getTableRows(value);
      const totals = getNumberColumns(field).map(({ key }) => [key, sumColumn(rows, key)]);
      amounts[field.key] = [Object.fromEntries(totals)];
    }
  }
  return amounts;
}
