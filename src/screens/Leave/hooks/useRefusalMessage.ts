import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/formatters';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/ApiError';

import type { LeaveForm } from './useLeaveForm';

/** Explains why the request was refused, or would be. */
export function useRefusalMessage(
  { balance, preview }: LeaveForm,
  submissionError: Error | null,
): string | null {
  const { t } = useTranslation('leave', { keyPrefix: 'refusal' });
  const { formatDateRange, formatDayCount } = useFormatters();
  const getErrorMessage = useErrorMessage();

  // The preview reloads after a refusal, and has the dates and numbers behind these two codes.
  const isInPreview = hasErrorCode(submissionError, 'leave_overlap', 'insufficient_balance');
  if (submissionError && !isInPreview) return getErrorMessage(submissionError);

  const overlap = preview.data?.overlap;
  if (overlap) return t('overlap', { dates: formatDateRange(overlap.start, overlap.end) });

  const shortYear = preview.data?.years.find((year) => Number(year.remaining) < 0);
  if (shortYear) {
    return t('balance', {
      type: balance?.leaveTypeName,
      year: shortYear.year,
      available: formatDayCount(shortYear.available),
      days: formatDayCount(shortYear.days),
    });
  }

  const error = submissionError ?? preview.error;
  return error && getErrorMessage(error);
}
