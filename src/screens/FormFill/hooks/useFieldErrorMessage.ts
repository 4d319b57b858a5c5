import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/formatters';
import type { FormField, TableColumn } from '@/forms/fields';
import { MAX_FRACTION_DIGIT_COUNT, MAX_INTEGER_DIGIT_COUNT } from '@/forms/numbers';
import { MAX_LONG_TEXT_LENGTH, MAX_ROW_COUNT, MAX_TEXT_LENGTH } from '@/forms/validation';
import { formFill } from '@/locales/en/formFill';

function isTranslatedCode(code: string): code is keyof typeof formFill.invalid {
  return code in formFill.invalid;
}

/** Explains the error `code` of a field or a table cell, from the app or from the server. */
export function useFieldErrorMessage(
  field: FormField | TableColumn,
  code: string | undefined,
): string | undefined {
  const { t } = useTranslation('formFill');
  const { formatDate, formatNumber } = useFormatters();
  if (!code) return undefined;
  if (code === 'required') return t(`required.${field.type}`);

  return t(`invalid.${isTranslatedCode(code) ? code : 'other'}`, {
    maxLength: formatNumber(field.type === 'longtext' ? MAX_LONG_TEXT_LENGTH : MAX_TEXT_LENGTH),
    maxDigitCount: MAX_INTEGER_DIGIT_COUNT,
    maxDecimalCount: MAX_FRACTION_DIGIT_COUNT,
    maxRowCount: MAX_ROW_COUNT,
    minDate: 'min' in field && field.min ? formatDate(field.min) : '',
    maxDate: 'max' in field && field.max ? formatDate(field.max) : '',
  });
}
