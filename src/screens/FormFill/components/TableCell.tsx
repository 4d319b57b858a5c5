import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/primitives/FieldError';
import { Input } from '@/components/primitives/Input';
import { getCellPath, type TableColumn } from '@/forms/fields';

import { useFieldErrorMessage } from '../hooks/useFieldErrorMessage';
import { useFieldValue } from '../hooks/useFieldValue';
import { DateInput } from './DateInput';
import { NumberInput } from './NumberInput';

interface TableCellProps {
  fieldKey: string;
  rowIndex: number;
  column: TableColumn;
}

export function TableCell({ fieldKey, rowIndex, column }: TableCellProps) {
  const { t } = useTranslation('formFill');
  const path = getCellPath(fieldKey, rowIndex, column.key);
  const { value, setValue, validate, errorCode } = useFieldValue<string>(path);
  const label = t('table.cell', { column: column.label, number: rowIndex + 1 });
  const isInvalid = errorCode !== undefined;
  const inputProps = {
    'aria-label': label,
    value,
    isInvalid,
    onChangeText: setValue,
    onBlur: validate,
  };

  switch (column.type) {
    case 'text':
      return <Input {...inputProps} returnKeyType="done" />;
    case 'number':
      return <NumberInput {...inputProps} className="text-right" />;
    case 'date':
      return <DateInput label={label} value={value} onChange={setValue} isInvalid={isInvalid} />;
  }
}

/** Separate from the cell, which may be too narrow for a sentence. */
export function TableCellError({ fieldKey, rowIndex, column }: TableCellProps) {
  const path = getCellPath(fieldKey, rowIndex, column.key);
  const { errors } = useFormState({ name: path, exact: true });
  const code = get(errors, `${path}.message`) as string | undefined;
  return <FieldError message={useFieldErrorMessage(column, code)} />;
}
