import type { TFunction } from 'i18next';

import type { NotificationItem } from '@/services/generated';

interface NotificationText {
  title: string;
  body: string;
}

/** Returns the kind, split by outcome where the outcome changes the text. */
export function getNotificationVariant({ kind, outcome }: NotificationItem) {
  switch (kind) {
    case 'leave_decided':
      return outcome === 'approved' ? 'leave_approved' : 'leave_declined';
    case 'leave_withdrawal_decided':
      return outcome === 'approved' ? 'withdrawal_approved' : 'withdrawal_declined';
    case 'leave_recounted':
      return outcome === 'cancelled' ? 'leave_recounted_to_zero' : kind;
    default:
      return kind;
  }
}

export type NotificationVariant = ReturnType<typeof getNotificationVariant>;

function getTitle(
  t: TFunction<'notifications'>,
  { refType, subject, flowNumber }: NotificationItem,
) {
  if (refType === 'delegation' || refType === 'inbox') {
    return t(`titles.${refType}`);
  }
  return flowNumber ? `${subject} #${flowNumber}` : (subject ?? '');
}

/** Returns the text of a notification, for its row and for its alert. */
export function describeNotification(
  t: TFunction<'notifications'>,
  notification: NotificationItem,
): NotificationText {
  return {
    title: getTitle(t, notification),
    body: t(`kinds.${getNotificationVariant(notification)}`, {
      actor: notification.actor?.name ?? t('unknownActor'),
      count: notification.itemCount ?? 0,
    }),
  };
}
