import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/primitives/Avatar';
import { Card } from '@/components/primitives/Card';
import { Divider } from '@/components/primitives/Divider';
import { Icon } from '@/components/primitives/Icon';
import { StatusPill } from '@/components/primitives/StatusPill';
import { Typography, type TypographyVariant } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { useToday } from '@/hooks/useToday';
import { AttachmentRow } from '@/screens/shared/AttachmentRow';
import type { LeaveRequestDetail } from '@/services/generated';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

import { useLeaveStatus } from '../hooks/useLeaveStatus';

export function RequestOverviewCard({ request }: { request: LeaveRequestDetail }) {
  const { t } = useTranslation('leave', { keyPrefix: 'detail' });
  const { requester, reason, delegate, attachment } = request;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar name={requester.name} size="large" />
        <View className="grow basis-32">
          <Typography variant="subtitle">{requester.name}</Typography>
          <Typography variant="detail" color="textMuted">
            {request.leaveType.name}
          </Typography>
        </View>
        <StatusPill {...useLeaveStatus(request)} />
      </View>
      <Divider />
      <Period request={request} />
      {reason || delegate || attachment ? <Divider /> : null}
      {reason ? <Fact label={t('reason')} value={reason} variant="body" /> : null}
      {delegate && <Fact label={t('delegate')} value={delegate.name} variant="body" />}
      {attachment && <AttachmentRow attachment={attachment} />}
    </Card>
  );
}

function Period({ request: { start, end, days } }: { request: LeaveRequestDetail }) {
  const { t } = useTranslation('leave', { keyPrefix: 'detail' });
  const { formatDate, formatNumber } = useFormatters();
  const isCompact = useIsCompactLayout();
  const currentYear = useToday().slice(0, 4);
  const style =
    start.startsWith(currentYear) && end.startsWith(currentYear) ? 'weekdayDayMonth' : 'date';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
      <Fact label={t(start === end ? 'date' : 'from')} value={formatDate(start, style)} />
      {start !== end && !isCompact && <Icon name="arrow-forward" size={18} />}
      {start !== end && <Fact label={t('to')} value={formatDate(end, style)} />}
      <Fact label={t('days')} value={formatNumber(days)} className={isCompact ? '' : 'items-end'} />
    </View>
  );
}

interface FactProps {
  label: string;
  value: string;
  variant?: TypographyVariant;
  className?: string;
}

function Fact({ label, value, variant = 'subtitle', className = '' }: FactProps) {
  return (
    <View className={`gap-0.5 ${className}`}>
      <Typography variant="caption" color="textMuted">
        {label}
      </Typography>
      <Typography variant={variant} selectable>
        {value}
      </Typography>
    </View>
  );
}
