import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/primitives/Avatar';
import { Icon } from '@/components/primitives/Icon';
import { useFormatters } from '@/formatting/formatters';
import { STATUS_TONES } from '@/screens/shared/statuses';
import { SummaryRow } from '@/screens/shared/SummaryRow';
import type { Absence } from '@/services/generated';

export function AbsenceRow({ absence }: { absence: Absence }) {
  const { t } = useTranslation('leave');
  const { formatDateRange } = useFormatters();
  const navigation = useNavigation();
  const { user, request } = absence;
  const details = [
    formatDateRange(absence.start, absence.end),
    absence.halfDay && t('halfDay'),
    request?.leaveTypeName ?? t('calendar.away'),
  ];
  return (
    <SummaryRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={details.filter(Boolean).join(' · ')}
      status={
        request?.status === 'pending'
          ? { label: t('calendar.pending'), tone: STATUS_TONES.pending }
          : undefined
      }
      trailing={request && <Icon name="chevron-forward" size={18} color="textMuted" />}
      onPress={
        request ? () => navigation.navigate('LeaveDetail', { requestId: request.id }) : undefined
      }
    />
  );
}
