import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestSkeleton } from '@/screens/shared/RequestSkeleton';
import { DetailLayout } from '@/components/layouts/DetailLayout';
import { useFlow } from '@/hooks/flows';
import type { StackScreenProps } from '@/navigation/routes';
import { useOpenNextInboxItem } from '@/screens/shared/hooks/useOpenNextInboxItem';
import { isNotFoundError } from '@/services/ApiError';

import { FlowMenu } from './components/FlowMenu';
import { FlowNotices } from './components/FlowNotices';
import { hasMainAction, MainAction } from './components/MainAction';
import { OverviewCard } from './components/OverviewCard';
import { TimelineCard } from './components/TimelineCard';
import { ValuesCard } from './components/ValuesCard';

export function FlowDetailScreen({ route, navigation }: StackScreenProps<'FlowDetail'>) {
  const { flowId, fromInbox } = route.params;
  const { t } = useTranslation('flowDetail');
  const openNextInboxItem = useOpenNextInboxItem();
  const query = useFlow(flowId);
  const isUnavailable = isNotFoundError(query.error);
  const flow = isUnavailable ? undefined : query.data;

  // A link can lead to a draft. A cached draft may have been submitted since, so wait for the fetch.
  const draftFormId = flow?.status === 'draft' && query.fetchStatus === 'idle' ? flow.formId : null;
  useEffect(() => {
    if (draftFormId) navigation.replace('FormFill', { formId: draftFormId, flowId });
  }, [draftFormId, flowId, navigation]);

  if (!flow || flow.status === 'draft') {
    return (
      <DetailLayout
        title={t('title')}
        query={query}
        isUnavailable={isUnavailable}
        skeleton={<RequestSkeleton />}
      >
        <RequestSkeleton />
      </DetailLayout>
    );
  }

  const onStepFinished = fromInbox ? () => openNextInboxItem(flowId) : undefined;
  return (
    <DetailLayout
      key={flow.id}
      title={flow.formName}
      subtitle={`#${flow.number}`}
      action={<FlowMenu flow={flow} onReassigned={onStepFinished} />}
      query={query}
      footer={hasMainAction(flow) && <MainAction flow={flow} onDecided={onStepFinished} />}
    >
      <OverviewCard flow={flow} />
      <FlowNotices flow={flow} />
      <ValuesCard flow={flow} />
      <TimelineCard steps={flow.steps} />
    </DetailLayout>
  );
}
