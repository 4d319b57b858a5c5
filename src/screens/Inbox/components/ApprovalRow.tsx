import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/primitives/IconTile';
import { Typography } from '@/components/primitives/Typography';
import type { ApprovalResult } from '@/hooks/inbox';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isTransientError } from '@/services/ApiError';
import type { InboxItem } from '@/services/inbox';

import { useInboxHeadline } from '../hooks/useInboxHeadline';

interface ApprovalRowProps {
  item: InboxItem;
  /** Undefined before the user has confirmed. */
  result: ApprovalResult | 'notSent' | undefined;
}

function useOutcome(result: ApprovalRowProps['result']) {
  const { t } = useTranslation('lists');
  const getErrorMessage = useErrorMessage();
  if (!result) return null;
  if (result === 'notSent')
    return { icon: 'remove', tone: 'neutral', message: t('inbox.notSent') } as const;
  if (result.isApproved)
    return { icon: 'checkmark', tone: 'success', message: t('inbox.approved') } as const;
  const message = isTransientError(result.error)
    ? t('inbox.unconfirmed')
    : getErrorMessage(result.error);
  return { icon: 'alert', tone: 'warning', message } as const;
}

export function ApprovalRow({ item, result }: ApprovalRowProps) {
  const { icon, title, subtitle, figure, personName } = useInboxHeadline(item);
  const outcome = useOutcome(result);
  return (
    <View accessible role="listitem" className="flex-row items-start gap-3 py-0.5">
      {outcome ? <IconTile icon={outcome.icon} tone={outcome.tone} /> : icon}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Typography variant="label" className="shrink">
            {title}
          </Typography>
          {figure ? <Typography variant="label">{figure}</Typography> : null}
        </View>
        <Typography variant="detail" color="textMuted" numberOfLines={2}>
          {[personName, subtitle].filter(Boolean).join(' · ')}
        </Typography>
        {outcome && (
          <Typography variant="detail" weight="bold" color={outcome.tone}>
            {outcome.message}
          </Typography>
        )}
      </View>
    </View>
  );
}
