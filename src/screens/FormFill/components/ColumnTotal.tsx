import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import type { TableColumn, TableRow } from '@/forms/fields';
import { sumColumn } from '@/forms/totals';

interface ColumnTotalProps {
  fieldKey: string;
  column: TableColumn;
  /** Shows the column's label, where the position alone does not tell which column this is. */
  isNamed: boolean;
}

export function ColumnTotal({ fieldKey, column, isNamed }: ColumnTotalProps) {
  const { t } = useTranslation('formFill');
  const { formatAmount } = useFormatters();
  const total = useWatch({
    name: fieldKey,
    compute: (rows: TableRow[]) => sumColumn(rows, column.key),
  });
  const name = t('table.columnTotal', { column: column.label });
  const amount = formatAmount(total);

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${amount}`}
      className="flex-row flex-wrap items-baseline justify-end gap-x-2"
    >
      <Typography variant="detail" color="textMuted">
        {isNamed ? name : t('table.total')}
      </Typography>
      <Typography variant="title" weight="extrabold">
        {amount}
      </Typography>
    </View>
  );
}
