import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/primitives/Avatar';
import { Card } from '@/components/primitives/Card';
import { Divider } from '@/components/primitives/Divider';
import { StatusPill } from '@/components/primitives/StatusPill';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { RequestStatusPill } from '@/screens/shared/RequestStatusPill';
import type { FlowDetail } from '@/services/generated';

const ROW_CLASS = 'flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1';

export function OverviewCard({ flow }: { flow: FlowDetail }) {
  const { t } = useTranslation('flowDetail');
  const { formatAmount, formatDateTime } = useFormatters();
  const { currentStep, finishedAt, submittedAt, initiator, totalAmount } = flow;
  const progress = currentStep
    ? t('stepProgress', { position: currentStep.position, stepCount: flow.steps.length })
    : finishedAt && formatDateTime(finishedAt);

  return (
    <Card className="gap-3">
      <View className={ROW_CLASS}>
        {flow.canDecide ? (
          <StatusPill label={t('waitingForYou')} tone="warning" />
        ) : (
          <RequestStatusPill status={flow.status} />
        )}
        <Typography variant="caption" color="textMuted">
          {progress}
        </Typography>
      </View>
      <View className={ROW_CLASS}>
        <Typography variant="title" selectable className="shrink">
          {flow.title ?? flow.formName}
        </Typography>
        {totalAmount === null ? null : (
          <Typography variant="title" weight="extrabold">
            {formatAmount(totalAmount)}
          </Typography>
        )}
      </View>
      <Divider />
      <View className={ROW_CLASS}>
        <View className="shrink flex-row items-center gap-2">
          <Avatar name={initiator.name} size="small" />
          <Typography variant="detail" color="textMuted" className="shrink">
            {initiator.name}
          </Typography>
        </View>
        <Typography variant="detail" color="textMuted">
          {submittedAt && formatDateTime(submittedAt)}
        </Typography>
      </View>
    </Card>
  );
}
