import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '@/components/composites/SectionHeading';
import { Avatar } from '@/components/primitives/Avatar';
import { Card } from '@/components/primitives/Card';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import type { LeaveRequestDetail } from '@/services/generated';
import type { ColorName } from '@/theme/colors';

import { listActivity, type ActivityEntry } from '../activity';

const KIND_COLORS: Record<ActivityEntry['kind'], ColorName> = {
  requested: 'textMuted',
  withdrawalRequested: 'textMuted',
  approved: 'success',
  withdrawal_approved: 'success',
  declined: 'danger',
  withdrawal_declined: 'danger',
  waiting: 'warning',
};

export function ActivityCard({ request }: { request: LeaveRequestDetail }) {
  const { t } = useTranslation('leave', { keyPrefix: 'activity' });
  const entries = listActivity(request);
  return (
    <Card className="gap-3">
      <SectionHeading title={t('heading')} />
      <View>
        {entries.map((entry, index) => (
          <ActivityRow key={entry.kind} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function ActivityRow({ entry, isLast }: { entry: ActivityEntry; isLast: boolean }) {
  const { t } = useTranslation('leave', { keyPrefix: 'activity' });
  const { formatDateTime } = useFormatters();
  const { kind, person, time, onBehalfOf, comment } = entry;
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <Avatar name={person.name} />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-divider" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Typography variant="label" className="shrink">
            {person.name}
          </Typography>
          <Typography variant="detail" color="textMuted">
            {time && formatDateTime(time)}
          </Typography>
        </View>
        <Typography variant="detail" weight="semibold" color={KIND_COLORS[kind]}>
          {t(kind)}
        </Typography>
        {onBehalfOf && (
          <Typography variant="detail" color="textMuted">
            {t('onBehalfOf', { name: onBehalfOf.name })}
          </Typography>
        )}
        {comment ? (
          <View className="mt-2 rounded-tile bg-input px-3 py-2.5">
            <Typography variant="detail" selectable>
              {comment}
            </Typography>
          </View>
        ) : null}
      </View>
    </View>
  );
}
