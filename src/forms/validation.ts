import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { array, boolean, mixed, number, object, string, type Schema } from 'yup';

import type { FieldOfType, FormField, TableColumn } from './fields';
import { getNumberError } from './numbers';
import { isBlank } from './values';

export const MAX_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_ROW_COUNT = 500;
export const MAX_RATING = 5;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Returns the error code of `text`, which is not blank, or null if it is valid. */
type TextRule = (text: string) => string | null;

export function isDate(text: string): boolean {
  return DATE_PATTERN.test(text) && isValid(parseISO(text));
}

export function isTime(text: string): boolean {
  return TIME_PATTERN.test(text);
}

function getLengthError(text: string, maxLength = MAX_TEXT_LENGTH): string | null {
  // The server counts code points, whereas `text.length` counts UTF-16 units.
  return [...text].length > maxLength ? 'too_long' : null;
}

function getEmailError(text: string): string | null {
  return getLengthError(text) ?? (EMAIL_PATTERN.test(text) ? null : 'invalid_email');
}

function getDateError(text: string, range?: FieldOfType<'date'>): string | null {
  if (!isDate(text)) {
    return 'invalid_date';
  }
  if (range?.min && text < range.min) {
    return 'date_too_early';
  }
  return range?.max && text > range.max ? 'date_too_late' : null;
}

const CELL_RULES: Record<TableColumn['type'], TextRule> = {
  text: getLengthError,
  number: getNumberError,
  date: getDateError,
};

function createTextSchema(getError: TextRule): Schema {
  return string().test((text, context) => {
    const code = text && !isBlank(text) ? getError(text) : null;
    return code === null || context.createError({ message: code });
  });
}

function createTableSchema(field: FieldOfType<'table'>): Schema {
  const cellSchemas = field.columns.map(({ key, type }) => [
    key,
    createTextSchema(CELL_RULES[type]),
  ]);
  return array(object(Object.fromEntries(cellSchemas))).max(MAX_ROW_COUNT, 'too_many_rows');
}

function createValueSchema(field: FormField): Schema {
  switch (field.type) {
    case 'text':
      return createTextSchema(getLengthError);
    case 'longtext':
      return createTextSchema((text) => getLengthError(text, MAX_LONG_TEXT_LENGTH));
    case 'number':
      return createTextSchema(getNumberError);
    case 'email':
      return createTextSchema(getEmailError);
    case 'date':
      return createTextSchema((text) => getDateError(text, field));
    case 'time':
      return createTextSchema((text) => (isTime(text) ? null : 'invalid_time'));
    case 'dropdown':
      return createTextSchema((text) => (field.choices.includes(text) ? null : 'invalid_choice'));
    case 'multiselect':
      return array().test(
        'choices',
        'invalid_choice',
        (choices) => choices?.every((choice) => field.choices.includes(choice)) ?? true,
      );
    case 'checkbox':
      return boolean();
    case 'rating':
      return number().min(1, 'invalid_rating').max(MAX_RATING, 'invalid_rating');
    case 'table':
      return createTableSchema(field);
    case 'file':
    case 'image':
    case 'signature':
      return mixed();
  }
}

function createFieldSchema(field: FormField): Schema {
  const schema = createValueSchema(field).nullable();
  return field.required
    ? schema.test('required', 'required', (value: unknown) => value !== false && !isBlank(value))
    : schema;
}

/** Returns the schema of a form's values. Its messages are the server's field error codes. */
export function createFormSchema(fields: FormField[]) {
  const fieldSchemas = fields.map((field) => [field.key, createFieldSchema(field)]);
  return object(Object.fromEntries(fieldSchemas)).strict();
}
