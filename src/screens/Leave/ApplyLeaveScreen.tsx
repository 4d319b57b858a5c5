import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { FormLayout } from '@/components/layouts/FormLayout';
import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';
import { useLeaveOverview } from '@/hooks/leave';

import { ApplyFooter } from './components/ApplyFooter';
import { DatesCard } from './components/DatesCard';
import { DelegateCard } from './components/DelegateCard';
import { DiscardGuard } from './components/DiscardGuard';
import { LeaveTypeChips } from './components/LeaveTypeChips';
import { OptionsCard } from './components/OptionsCard';
import { useLeaveForm } from './hooks/useLeaveForm';
import { useLeaveSubmission } from './hooks/useLeaveSubmission';

const FORM_SKELETON = (
  <SkeletonGroup>
    <Skeleton className="h-10 w-2/3 rounded-full" />
    <Skeleton className="h-[340px] rounded-card" />
    <Skeleton className="h-44 rounded-card" />
  </SkeletonGroup>
);

export function ApplyLeaveScreen() {
  const { t } = useTranslation('leave');
  const query = useLeaveOverview();
  const balances = query.data?.balances ?? [];
  const form = useLeaveForm(balances);
  const submission = useLeaveSubmission(form);

  if (!form.balance) {
    return (
      <FormLayout title={t('apply.title')} query={query} skeleton={FORM_SKELETON}>
        <EmptyMessage
          icon="sunny-outline"
          title={t('noTypes.title')}
          description={t('noTypes.description')}
        />
      </FormLayout>
    );
  }

  return (
    <FormLayout
      title={t('apply.title')}
      query={query}
      footer={<ApplyFooter form={form} submission={submission} />}
    >
      <LeaveTypeChips balances={balances} selected={form.balance} form={form} />
      <DatesCard form={form} />
      <OptionsCard form={form} />
      {form.canDelegate && <DelegateCard form={form} />}
      <DiscardGuard
        hasInput={form.hasTypedInput && !submission.isSubmitted}
        onLeave={form.deleteDraft}
      />
    </FormLayout>
  );
}
