import { useCallback, useState } from 'react';
import { get, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/composites/Banner';
import { LabeledField } from '@/components/composites/LabeledField';
import { Button } from '@/components/primitives/Button';
import { Divider } from '@/components/primitives/Divider';
import { FieldError } from '@/components/primitives/FieldError';
import { getNumberColumns, type FieldOfType, type TableRow } from '@/forms/fields';
import { MAX_ROW_COUNT } from '@/forms/validation';
import { createTableRow, isBlank } from '@/forms/values';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

import { ColumnTotal } from '../components/ColumnTotal';
import { CardRow, ColumnHeadings, InlineRow } from '../components/TableRows';
import { useFieldErrorMessage } from '../hooks/useFieldErrorMessage';

const MAX_INLINE_COLUMN_COUNT = 2;

interface TableFieldProps {
  field: FieldOfType<'table'>;
}

function useTableRows(field: FieldOfType<'table'>) {
  const { getValues } = useFormContext();
  // A column key cannot start with an underscore, whereas the default name, "id", is a valid one.
  const { fields, append, insert, remove } = useFieldArray({ name: field.key, keyName: '_id' });
  const [removedRow, setRemovedRow] = useState<{ index: number; cells: TableRow } | null>(null);

  const removeRow = useCallback(
    (index: number) => {
      const cells: TableRow = getValues(`${field.key}.${index}`);
      setRemovedRow(isBlank(cells) ? null : { index, cells });
      remove(index);
    },
    [field.key, getValues, remove],
  );

  function restoreRow() {
    if (removedRow) insert(removedRow.index, removedRow.cells, { shouldFocus: false });
    setRemovedRow(null);
  }

  function addRow() {
    append(createTableRow(field), { shouldFocus: false });
    setRemovedRow(null);
  }

  return { rowIds: fields.map((row) => row._id), removedRow, addRow, removeRow, restoreRow };
}

export function TableField({ field }: TableFieldProps) {
  const { t } = useTranslation('formFill');
  const { rowIds, removedRow, addRow, removeRow, restoreRow } = useTableRows(field);
  const isInline = !useIsCompactLayout() && field.columns.length <= MAX_INLINE_COLUMN_COUNT;
  const Row = isInline ? InlineRow : CardRow;
  const isFull = rowIds.length >= MAX_ROW_COUNT;
  const numberColumns = getNumberColumns(field);

  return (
    <LabeledField
      label={field.label}
      isRequired={field.required}
      hint={isFull ? t('table.rowLimit', { max: MAX_ROW_COUNT }) : undefined}
    >
      {isInline && rowIds.length > 0 && <ColumnHeadings columns={field.columns} />}
      <View className="gap-2">
        {rowIds.map((rowId, index) => (
          <Row key={rowId} field={field} rowIndex={index} onRemove={removeRow} />
        ))}
        {removedRow && (
          <Banner
            tone="neutral"
            message={t('table.rowRemoved', { number: removedRow.index + 1 })}
            action={{ label: t('table.undo'), onPress: restoreRow }}
          />
        )}
      </View>
      <TableError field={field} />
      <Divider className="mt-1.5" />
      <View className="-mb-2 flex-row flex-wrap items-start justify-between gap-x-3">
        <Button
          variant="link"
          size="compact"
          icon="add"
          label={t('table.addRow')}
          isDisabled={isFull}
          onPress={addRow}
        />
        <View className="shrink grow gap-1 py-2">
          {numberColumns.map((column) => (
            <ColumnTotal
              key={column.key}
              fieldKey={field.key}
              column={column}
              isNamed={numberColumns.length > 1 || !isInline}
            />
          ))}
        </View>
      </View>
    </LabeledField>
  );
}

/** The error of the table as a whole. It has its own subscription, so that no row re-renders. */
function TableError({ field }: TableFieldProps) {
  const { errors } = useFormState({ name: field.key });
  const code = get(errors, `${field.key}.root.message`) ?? get(errors, `${field.key}.message`);
  return <FieldError message={useFieldErrorMessage(field, code as string | undefined)} />;
}
