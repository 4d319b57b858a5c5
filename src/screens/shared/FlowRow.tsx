import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/formatters';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { FlowSummary } from '@/services/generated';

import { useRequestHeadlines } from './hooks/useRequestHeadlines';
import { useWaitingCaption } from './hooks/useWaitingCaption';
import { RequestCard } from './RequestCard';
import { STATUS_TONES } from './statuses';
import { StepProgress } from './StepProgress';

function useFlowFooter(flow: FlowSummary): { personName: string; caption: string } {
  const { t } = useTranslation('lists');
  const { formatShortDate } = useFormatters();
  const getWaitingCaption = useWaitingCaption();
  const { initiator, currentStep } = flow;
  const isOwnFlow = initiator.id === useCurrentUser().id;

  if (!currentStep) {
    const name = isOwnFlow ? t('row.you') : initiator.name;
    return { personName: initiator.name, caption: `${name} · ${formatShortDate(flow.updatedAt)}` };
  }
  const { approver, position } = currentStep;
  if (!isOwnFlow) {
    return { personName: initiator.name, caption: getWaitingCaption(initiator, approver) };
  }
  const stepCount = flow.stepStatuses.length;
  return {
    personName: approver.name,
    caption: t('row.withApprover', { name: approver.name, position, stepCount }),
  };
}

/** A submitted flow in a list. Pressing it opens its detail. */
export const FlowRow = memo(function FlowRow({ flow }: { flow: FlowSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getFlowHeadline } = useRequestHeadlines();
  const footer = useFlowFooter(flow);
  return (
    <RequestCard
      {...getFlowHeadline(flow)}
      {...footer}
      status={{ label: t(`status.${flow.status}`), tone: STATUS_TONES[flow.status] }}
      accessory={flow.currentStep && <StepProgress statuses={flow.stepStatuses} />}
      onPress={() => navigation.navigate('FlowDetail', { flowId: flow.id })}
    />
  );
});
