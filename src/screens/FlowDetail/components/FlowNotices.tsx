import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import type { FlowDetail } from '@/services/generated';

/** Why the flow was rejected, and which flow it was copied from. */
export function FlowNotices({ flow: { steps, sourceFlow } }: { flow: FlowDetail }) {
  const { t } = useTranslation('flowDetail');
  const navigation = useNavigation();
  const declinedStep = steps.find((step) => step.status === 'declined');

  const openSourceFlow = () =>
    navigation.dispatch(StackActions.push('FlowDetail', { flowId: sourceFlow?.id }));

  return (
    <>
      {declinedStep && (
        <Banner
          tone="danger"
          icon="chatbubble-outline"
          message={t('declinedBy', {
            name: declinedStep.approver?.name,
            comment: declinedStep.comment,
          })}
        />
      )}
      {sourceFlow && (
        <Banner
          icon="copy-outline"
          message={t('copiedFrom', { number: sourceFlow.number })}
          action={sourceFlow.canOpen ? { label: t('view'), onPress: openSourceFlow } : undefined}
        />
      )}
    </>
  );
}
