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
  const error = useFieldErrorMessage(column, errorCode);
  const label = t('table.cell', { column: column.label, number: rowIndex + 1 });
  const isInvalid = error !== undefined;
  const inputProps = {
    'aria-label': label,
    value,
    isInvalid,
    onChangeText: setValue,
    onBlur: validate,
  };

  return (
    <>
      {column.type === 'text' && <Input {...inputProps} returnKeyType="done" />}
      {column.type === 'number' && <NumberInput {...inputProps} className="text-right" />}
      {column.type === 'date' && (
        <DateInput label={label} value={value} onChange={setValue} isInvalid={isInvalid} />
      )}
      <FieldError message={error} />
    </>
  );
}
