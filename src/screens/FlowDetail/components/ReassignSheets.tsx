import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFlowCache } from '@/hooks/flows';
import { CommentSheet } from '@/screens/shared/CommentSheet';
import { useRequestAction } from '@/screens/shared/hooks/useRequestAction';
import { PersonPickerSheet } from '@/screens/shared/PersonPickerSheet';
import { reassignStep, type StepReference } from '@/services/flows';
import type { UserSummary } from '@/services/generated';

interface ReassignProps {
  step: StepReference;
  isOpen: boolean;
  onClose: () => void;
  onReassigned?: () => void;
}

function ReassignCommentSheet({ step, person, ...props }: ReassignProps & { person: UserSummary }) {
  const { t } = useTranslation('flowDetail', { keyPrefix: 'reassign' });
  const { storeFlow, reloadFlow } = useFlowCache();
  const action = useRequestAction({
    sendRequest: (comment: string) =>
      reassignStep(step, { approverId: person.id, comment }).then(storeFlow),
    successMessage: t('done', { name: person.name }),
    onClose: props.onClose,
    onReload: () => reloadFlow(step.flowId),
    onSuccess: props.onReassigned,
  });

  return (
    <CommentSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t('title', { name: person.name })}
      description={t('description')}
      placeholder={t('placeholder')}
      requiredMessage={t('commentRequired')}
      confirmLabel={t('label')}
      confirmVariant="primary"
      action={action}
    />
  );
}

/** Asks for the colleague, then for the comment. `isOpen` applies to the first of the two. */
export function ReassignSheets({ initiatorId, ...props }: ReassignProps & { initiatorId: string }) {
  const { t } = useTranslation('flowDetail');
  const [person, setPerson] = useState<UserSummary>();
  const [isCommentOpen, setIsCommentOpen] = useState(false);

  function selectPerson(selectedPerson: UserSummary) {
    setPerson(selectedPerson);
    props.onClose();
    setIsCommentOpen(true);
  }

  return (
    <>
      <PersonPickerSheet
        isOpen={props.isOpen}
        onClose={props.onClose}
        title={t('reassign.pickTitle')}
        excludedIds={[initiatorId]}
        onSelect={selectPerson}
      />
      {person && (
        <ReassignCommentSheet
          {...props}
          person={person}
          isOpen={isCommentOpen}
          onClose={() => setIsCommentOpen(false)}
        />
      )}
    </>
  );
}
