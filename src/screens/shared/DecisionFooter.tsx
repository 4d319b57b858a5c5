import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/composites/Toast';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CommentSheet } from './CommentSheet';
import { useRequestAction } from './hooks/useRequestAction';

export type Decision = 'approve' | 'decline';

interface DecisionFooterProps {
  requesterName: string;
  /** Names the request in the confirmation, which can appear above the next request. */
  subject: string;
  /** Sends the decision. `comment` is null if the user left it blank. */
  onDecide: (action: Decision, comment: string | null) => Promise<unknown>;
  /** Refetches the request after a failure. */
  onReload: () => void;
  onDecided?: () => void;
}

interface DecisionSheetProps extends DecisionFooterProps {
  decision: Decision;
  isOpen: boolean;
  onClose: () => void;
}

function DecisionSheet({ decision, isOpen, onClose, ...props }: DecisionSheetProps) {
  const { t } = useTranslation('flowDetail', { keyPrefix: 'decision' });
  const name = props.requesterName;
  const action = useRequestAction({
    sendRequest: (comment: string) => props.onDecide(decision, comment || null),
    successMessage: t(`${decision}.done`, { subject: props.subject }),
    onClose,
    onReload: props.onReload,
    onSuccess: props.onDecided,
  });

  // A refetch removes the footer once the request is decided, perhaps while the user is typing.
  const explainRemoval = useEffectEvent(() => {
    if (isOpen && !action.isSubmitting) showToast(t('changed'), 'info');
  });
  useEffect(() => () => explainRemoval(), []);

  return (
    <CommentSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${decision}.title`)}
      description={t('description', { name })}
      placeholder={t(`${decision}.placeholder`, { name })}
      requiredMessage={decision === 'decline' ? t('decline.commentRequired') : undefined}
      confirmLabel={t(`${decision}.label`)}
      confirmVariant={decision === 'decline' ? 'danger' : 'approve'}
      action={action}
    />
  );
}

/** Approve and Decline with their sheets. Give it a `key` that identifies what is decided. */
export function DecisionFooter(props: DecisionFooterProps) {
  const { t } = useTranslation(['flowDetail', 'common']);
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<Decision | null>(null);

  return (
    <>
      <FooterActions note={isOnline ? undefined : t('common:needsConnection')}>
        <Button
          label={t('decision.decline.label')}
          variant="decline"
          icon="close"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('decline')}
        />
        <Button
          label={t('decision.approve.label')}
          variant="approve"
          icon="checkmark"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('approve')}
        />
      </FooterActions>
      {(['approve', 'decline'] as const).map((decision) => (
        <DecisionSheet
          key={decision}
          {...props}
          decision={decision}
          isOpen={openSheet === decision}
          onClose={() => setOpenSheet(null)}
        />
      ))}
    </>
  );
}
