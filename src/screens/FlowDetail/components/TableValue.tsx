import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Typography } from '@/components/primitives/Typography';
import { formatValue } from '@/formatting/fieldValues';
import { useFormatters } from '@/formatting/formatters';
import {
  getNumberColumns,
  type FieldOfType,
  type TableColumn,
  type TableRow,
} from '@/forms/fields';
import { sumColumn } from '@/forms/totals';
import { isBlank } from '@/forms/values';
import { useLanguage } from '@/locales/i18n';

import { LabeledValue, ValueGrid, ValueLabel } from './LabeledValue';

// A table can have 500 rows, which the screen mounts only as the user asks for them.
const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_INCREMENT = 50;
// The share of the screen's width that a column needs: three fit at 390 pt, two at 320 pt.
const MIN_COLUMN_WIDTH = 112;

interface TableProps {
  field: FieldOfType<'table'>;
  rows: TableRow[];
}

const CELL_CLASSES: Record<TableColumn['type'], string> = {
  text: 'flex-[4]',
  date: 'flex-[3]',
  number: 'flex-[3] text-right',
};

function InlineRows({ field: { columns }, rows }: TableProps) {
  const language = useLanguage();
  return (
    <View className="gap-1">
      <View className="flex-row gap-2 border-b border-divider pb-1">
        {columns.map((column) => (
          <Typography
            key={column.key}
            variant="detail"
            color="textMuted"
            className={CELL_CLASSES[column.type]}
          >
            {column.label}
          </Typography>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} accessible className="flex-row gap-2">
          {columns.map((column) => (
            <Typography key={column.key} className={CELL_CLASSES[column.type]}>
              {formatValue(column, row[column.key], language)}
            </Typography>
          ))}
        </View>
      ))}
    </View>
  );
}

function RowCards({ field: { columns }, rows }: TableProps) {
  const { t } = useTranslation('flowDetail');
  const language = useLanguage();
  return rows.map((row, rowIndex) => (
    <View key={rowIndex} className="gap-2 rounded-input border border-divider p-3">
      <Typography variant="detail" weight="bold">
        {t('values.row', { number: rowIndex + 1 })}
      </Typography>
      <ValueGrid>
        {columns
          .filter((column) => !isBlank(row[column.key]))
          .map((column) => (
            <LabeledValue
              key={column.key}
              label={column.label}
              text={formatValue(column, row[column.key], language)}
            />
          ))}
      </ValueGrid>
    </View>
  ));
}

function Totals({ field, rows, className }: TableProps & { className: string }) {
  const { t } = useTranslation('flowDetail', { keyPrefix: 'values' });
  const { formatAmount } = useFormatters();
  const columns = getNumberColumns(field);
  if (columns.length === 0) return null;

  return (
    <View className={`gap-1.5 rounded-tile bg-input py-2.5 ${className}`}>
      {columns.map(({ key, label }) => (
        <View key={key} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Typography variant="label" className="shrink">
            {columns.length === 1 ? t('total') : t('columnTotal', { column: label })}
          </Typography>
          <Typography variant="label">{formatAmount(sumColumn(rows, key))}</Typography>
        </View>
      ))}
    </View>
  );
}

/** Shows a narrow table as lines, and a wide one as a card per row. */
export function TableValue({ field, rows }: TableProps) {
  const { t } = useTranslation('flowDetail');
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const { width, fontScale } = useWindowDimensions();
  const isInline = field.columns.length * MIN_COLUMN_WIDTH * fontScale <= width;
  const Rows = isInline ? InlineRows : RowCards;

  return (
    <View className="gap-2">
      <ValueLabel>{field.label}</ValueLabel>
      <Rows field={field} rows={rows.slice(0, shownCount)} />
      {rows.length > shownCount && (
        <Button
          variant="link"
          size="compact"
          icon="chevron-down"
          label={t('values.showMoreRows', { shownCount, rowCount: rows.length })}
          onPress={() => setShownCount(shownCount + ROW_COUNT_INCREMENT)}
        />
      )}
      <Totals field={field} rows={rows} className={isInline ? '-mx-2 px-2' : 'px-3'} />
    </View>
  );
}
