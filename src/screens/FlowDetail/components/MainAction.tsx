import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { useFlowCache } from '@/hooks/flows';
import { useIsOnline } from '@/hooks/useIsOnline';
import { DecisionFooter } from '@/screens/shared/DecisionFooter';
import { decideStep } from '@/services/flows';
import type { FlowDetail } from '@/services/generated';

import { useCopyFlow } from '../hooks/useCopyFlow';
import { useExportPdf } from '../hooks/useExportPdf';

function ExportAction({ flow }: { flow: FlowDetail }) {
  const { t } = useTranslation('flowDetail');
  const { exportPdf, isExporting, error } = useExportPdf(flow);
  return (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={t('export.label')}
        icon="share-outline"
        isLoading={isExporting}
        onPress={exportPdf}
      />
    </>
  );
}

function ResubmitAction({ flow }: { flow: FlowDetail }) {
  const { t } = useTranslation(['flowDetail', 'common']);
  const isOnline = useIsOnline();
  const copy = useCopyFlow(flow.id);
  return (
    <FooterActions note={isOnline ? undefined : t('common:needsConnection')}>
      <Button
        label={t('copy.resubmit')}
        icon="create-outline"
        isLoading={copy.isPending}
        isDisabled={!isOnline}
        onPress={() => copy.mutate()}
      />
    </FooterActions>
  );
}

export function hasMainAction(flow: FlowDetail): boolean {
  return flow.canDecide || flow.canCopy || flow.status === 'completed';
}

export function MainAction({ flow, onDecided }: { flow: FlowDetail; onDecided?: () => void }) {
  const { storeFlow, reloadFlow } = useFlowCache();

  if (flow.canDecide && flow.currentStep) {
    const step = { flowId: flow.id, stepId: flow.currentStep.id };
    // An approver can have two steps in a row; an open sheet must not carry over to the second.
    return (
      <DecisionFooter
        key={step.stepId}
        requesterName={flow.initiator.name}
        subject={`${flow.formName} #${flow.number}`}
        onDecide={(action, comment) => decideStep(step, { action, comment }).then(storeFlow)}
        onReload={() => reloadFlow(flow.id)}
        onDecided={onDecided}
      />
    );
  }
  return flow.status === 'completed' ? (
    <ExportAction flow={flow} />
  ) : (
    <ResubmitAction flow={flow} />
  );
}
