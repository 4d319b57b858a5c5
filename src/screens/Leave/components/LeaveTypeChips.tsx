import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/composites/ChipGroup';
import { useFormatters } from '@/formatting/formatters';
import { useLeaveBalances } from '@/hooks/leave';
import type { BalanceSummary } from '@/services/generated';

import type { LeaveForm } from '../hooks/useLeaveForm';

interface LeaveTypeChipsProps {
  /** The current year's balances. */
  balances: BalanceSummary[];
  selected: BalanceSummary;
  form: LeaveForm;
}

/** Each chip shows the days available in the year in which the leave starts. */
export function LeaveTypeChips({ balances, selected, form }: LeaveTypeChipsProps) {
  const { t } = useTranslation('leave');
  const { formatNumber } = useFormatters();
  const year = form.dates ? Number(form.dates.start.slice(0, 4)) : selected.year;
  const otherYearQuery = useLeaveBalances(year, { enabled: year !== selected.year });
  const yearBalances = year === selected.year ? balances : otherYearQuery.data;

  const options = balances.map(({ leaveTypeId, leaveTypeName }) => {
    const balance = yearBalances?.find((item) => item.leaveTypeId === leaveTypeId);
    return {
      value: leaveTypeId,
      label: balance ? `${leaveTypeName} · ${formatNumber(balance.available)}` : leaveTypeName,
    };
  });
  return (
    <ChipGroup
      label={t('apply.type')}
      options={options}
      value={selected.leaveTypeId}
      onChange={(leaveTypeId) => form.updateInput({ leaveTypeId })}
    />
  );
}
