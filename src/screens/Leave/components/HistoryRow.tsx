import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { SummaryRow } from '@/screens/shared/SummaryRow';
import type { LeaveRequestSummary } from '@/services/generated';

import { useLeaveStatus } from '../hooks/useLeaveStatus';

function DateTile({ date }: { date: string }) {
  const { formatDate } = useFormatters();
  return (
    <View className="h-12 w-12 items-center justify-center rounded-tile bg-neutral-tint">
      <Typography variant="micro" color="neutral" allowFontScaling={false} className="uppercase">
        {formatDate(date, 'month')}
      </Typography>
      <Typography variant="subtitle" weight="extrabold" allowFontScaling={false}>
        {formatDate(date, 'day')}
      </Typography>
    </View>
  );
}

export function HistoryRow({ request }: { request: LeaveRequestSummary }) {
  const { t } = useTranslation('leave');
  const { formatDateRange, formatDayCount } = useFormatters();
  const navigation = useNavigation();
  const duration = request.halfDay ? t('halfDay') : formatDayCount(request.days);
  return (
    <SummaryRow
      leading={<DateTile date={request.start} />}
      title={request.leaveType.name}
      subtitle={`${formatDateRange(request.start, request.end)} · ${duration}`}
      status={useLeaveStatus(request)}
      onPress={() => navigation.navigate('LeaveDetail', { requestId: request.id })}
    />
  );
}
