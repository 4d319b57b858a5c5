import { Big } from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/composites/Banner';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { useUploadStatus } from '@/hooks/uploads';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { LeaveForm } from '../hooks/useLeaveForm';
import type { LeaveSubmissionState } from '../hooks/useLeaveSubmission';
import { useRefusalMessage } from '../hooks/useRefusalMessage';

interface ApplyFooterProps {
  form: LeaveForm;
  submission: LeaveSubmissionState;
}

export function ApplyFooter({ form, submission }: ApplyFooterProps) {
  const { t } = useTranslation(['leave', 'common', 'formFill', 'delegation']);
  const isOnline = useIsOnline();
  const uploadStatus = useUploadStatus(form.uploadQueue);
  const refusal = useRefusalMessage(form, submission.error);
  // While the request is being saved, a reloaded preview already overlaps with it.
  const isSaving = submission.isSubmitting || submission.isSubmitted;

  function getBlockingReason(): string | undefined {
    if (!isOnline) return t('common:needsConnection');
    if (uploadStatus !== 'complete') return t(`formFill:upload.${uploadStatus}`);
    if (form.isDelegating && !form.delegate) return t('delegation:create.chooseDelegate');
    return undefined;
  }

  const blockingReason = getBlockingReason();
  const delegateNote = form.delegate
    ? t('apply.delegateNote', { name: form.delegate.name })
    : undefined;
  return (
    <View className="gap-2.5">
      {refusal && !isSaving ? <Banner tone="danger" message={refusal} /> : null}
      <FooterActions note={blockingReason ?? delegateNote}>
        <DayCount form={form} />
        <Button
          label={t('apply.submit')}
          isLoading={isSaving}
          isDisabled={!form.period || blockingReason !== undefined}
          onPress={submission.submit}
        />
      </FooterActions>
    </View>
  );
}

function DayCount({ form: { dates, preview } }: { form: LeaveForm }) {
  const { t } = useTranslation('leave', { keyPrefix: 'apply' });
  const { formatDateRange, formatDayCount, formatNumber } = useFormatters();

  function getCaption(): string | null {
    if (!dates) return t('chooseDates');
    const [year, nextYear] = preview.data?.years ?? [];
    if (!year) return preview.isFetching ? t('counting') : null;
    if (nextYear) return t('acrossYears');
    const remaining = new Big(year.remaining);
    const days = formatNumber(remaining.abs().toFixed());
    return t(remaining.lt(0) ? 'shortfall' : 'remaining', { days });
  }

  return (
    <View accessible aria-live="polite">
      {preview.data ? (
        <Typography variant="title" weight="extrabold">
          {formatDayCount(preview.data.days)}
        </Typography>
      ) : (
        <Typography variant="subtitle" color="textMuted">
          {dates ? formatDateRange(dates.start, dates.end) : t('noDates')}
        </Typography>
      )}
      <Typography variant="detail" color="textMuted">
        {getCaption()}
      </Typography>
    </View>
  );
}
