import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { Typography } from '@/components/primitives/Typography';
import type { FieldOfType, TableColumn } from '@/forms/fields';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

import { useScrollAnchor } from '../hooks/useErrorScrolling';
import { TableCell, TableCellError } from './TableCell';

const INLINE_WIDTH_CLASSES = { text: 'flex-[3]', date: 'flex-[4]', number: 'flex-[2]' };

interface RowProps {
  field: FieldOfType<'table'>;
  rowIndex: number;
  onRemove: (rowIndex: number) => void;
}

function RemoveRowButton({ rowIndex, onRemove }: Omit<RowProps, 'field'>) {
  const { t } = useTranslation('formFill');
  return (
    <IconButton
      icon="remove-circle-outline"
      color="textMuted"
      label={t('table.removeRow', { number: rowIndex + 1 })}
      onPress={() => onRemove(rowIndex)}
      className="-mr-2.5"
    />
  );
}

function ColumnLabel({ column, className }: { column: TableColumn; className?: string }) {
  return (
    <Typography aria-hidden variant="caption" color="textMuted" className={className}>
      {column.label}
    </Typography>
  );
}

export function ColumnHeadings({ columns }: { columns: TableColumn[] }) {
  return (
    // The padding is the width that the remove button takes from each row.
    <View className="flex-row gap-2 pr-[34px]">
      {columns.map((column) => (
        <View key={column.key} className={INLINE_WIDTH_CLASSES[column.type]}>
          <ColumnLabel column={column} className={column.type === 'number' ? 'text-right' : ''} />
        </View>
      ))}
    </View>
  );
}

/** A row on one line, below `ColumnHeadings`. */
export const InlineRow = memo(function InlineRow({ field, rowIndex, onRemove }: RowProps) {
  const anchorRef = useScrollAnchor(`${field.key}.${rowIndex}`);
  return (
    <View ref={anchorRef} collapsable={false} className="gap-1">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row gap-2">
          {field.columns.map((column) => (
            <View key={column.key} className={INLINE_WIDTH_CLASSES[column.type]}>
              <TableCell fieldKey={field.key} rowIndex={rowIndex} column={column} />
            </View>
          ))}
        </View>
        <RemoveRowButton rowIndex={rowIndex} onRemove={onRemove} />
      </View>
      {field.columns.map((column) => (
        <TableCellError key={column.key} fieldKey={field.key} rowIndex={rowIndex} column={column} />
      ))}
    </View>
  );
});

/** A row as a card of labeled cells, for a table that is too wide for one line. */
export const CardRow = memo(function CardRow({ field, rowIndex, onRemove }: RowProps) {
  const { t } = useTranslation('formFill');
  const anchorRef = useScrollAnchor(`${field.key}.${rowIndex}`);
  const isCompact = useIsCompactLayout();
  return (
    <View
      ref={anchorRef}
      collapsable={false}
      className="rounded-input border border-divider px-3 pb-3"
    >
      <View className="flex-row items-center justify-between">
        <Typography variant="label">{t('table.row', { number: rowIndex + 1 })}</Typography>
        <RemoveRowButton rowIndex={rowIndex} onRemove={onRemove} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {field.columns.map((column) => (
          <View
            key={column.key}
            className={`gap-1 ${column.type === 'number' && !isCompact ? 'grow basis-2/5' : 'w-full'}`}
          >
            <ColumnLabel column={column} />
            <TableCell fieldKey={field.key} rowIndex={rowIndex} column={column} />
            <TableCellError fieldKey={field.key} rowIndex={rowIndex} column={column} />
          </View>
        ))}
      </View>
    </View>
  );
});
