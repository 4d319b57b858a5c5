import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { useFormatters } from '@/formatting/formatters';
import { useLeaveCache } from '@/hooks/leave';
import { useIsOnline } from '@/hooks/useIsOnline';
import { CommentSheet } from '@/screens/shared/CommentSheet';
import { useRequestAction } from '@/screens/shared/hooks/useRequestAction';
import type { LeaveRequestDetail } from '@/services/generated';
import { cancelLeaveRequest, cancelWithdrawal, requestWithdrawal } from '@/services/leave';

type RequesterAction = 'cancel' | 'withdraw' | 'keep';

const SEND_REQUEST: Record<
  RequesterAction,
  (requestId: string, reason: string) => Promise<LeaveRequestDetail>
> = {
  cancel: cancelLeaveRequest,
  withdraw: requestWithdrawal,
  keep: cancelWithdrawal,
};

export function getRequesterAction(request: LeaveRequestDetail): RequesterAction | null {
  if (request.canCancel) return 'cancel';
  if (request.canWithdraw) return 'withdraw';
  return request.canCancelWithdrawal ? 'keep' : null;
}

interface RequesterFooterProps {
  request: LeaveRequestDetail;
  action: RequesterAction;
}

export function RequesterFooter({ request, action }: RequesterFooterProps) {
  const { t } = useTranslation(['leave', 'common']);
  const { formatDayCount } = useFormatters();
  const isOnline = useIsOnline();
  const { reloadRequest, storeRequest } = useLeaveCache(request.id);
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = {
    isOpen,
    onClose: () => setIsOpen(false),
    title: t(`${action}.title`),
    description: t(`${action}.description`, { days: formatDayCount(request.days) }),
  };
  const requestAction = useRequestAction({
    sendRequest: (reason: string) => SEND_REQUEST[action](request.id, reason).then(storeRequest),
    successMessage: t(`${action}.done`),
    onClose: sheetProps.onClose,
    onReload: reloadRequest,
  });

  return (
    <>
      <FooterActions note={isOnline ? undefined : t('common:needsConnection')}>
        <Button
          label={t(`${action}.label`)}
          variant={action === 'cancel' ? 'decline' : 'secondary'}
          isDisabled={!isOnline}
          onPress={() => setIsOpen(true)}
        />
      </FooterActions>
      {action === 'withdraw' ? (
        <CommentSheet
          {...sheetProps}
          placeholder={t('withdraw.placeholder')}
          confirmLabel={t('withdraw.confirm')}
          confirmVariant="primary"
          action={requestAction}
        />
      ) : (
        <ConfirmationSheet
          {...sheetProps}
          confirmLabel={t(`${action}.confirm`)}
          confirmVariant={action === 'cancel' ? 'danger' : 'primary'}
          cancelLabel={t(`${action}.dismiss`)}
          isLoading={requestAction.isSubmitting}
          isConfirmDisabled={!isOnline}
          error={requestAction.error}
          onConfirm={() => requestAction.submit('')}
        />
      )}
    </>
  );
}
