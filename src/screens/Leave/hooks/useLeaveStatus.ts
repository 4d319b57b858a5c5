import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/screens/shared/statuses';
import type { LeaveRequestSummary } from '@/services/generated';
import type { Tone } from '@/theme/colors';

/** Returns the props of the request's status pill. */
export function useLeaveStatus(request: LeaveRequestSummary): { label: string; tone: Tone } {
  const { t } = useTranslation(['leave', 'common']);
  return request.isWithdrawalPending
    ? { label: t('withdrawing'), tone: STATUS_TONES.pending }
    : { label: t(`common:status.${request.status}`), tone: STATUS_TONES[request.status] };
}
