import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SectionHeading } from '@/components/composites/SectionHeading';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { describeReassignment, describeStepRouting, getApproverName } from '@/formatting/steps';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLanguage } from '@/locales/i18n';
import { RequestStatusPill } from '@/screens/shared/RequestStatusPill';
import type { Reassignment, TimelineStep } from '@/services/generated';

import { StepMarker } from './StepMarker';

// A status that would leave the name less width than this wraps below it.
const MIN_NAME_WIDTH = 120;

interface StepProps {
  step: TimelineStep;
  isLast: boolean;
}

function Note({ children }: { children: string }) {
  return (
    <Typography variant="detail" color="textMuted">
      {children}
    </Typography>
  );
}

function Comment({ text }: { text: string | null }) {
  if (!text) return null;
  return (
    <View className="rounded-tile bg-input px-3 py-2.5">
      <Typography variant="detail" selectable>
        {text}
      </Typography>
    </View>
  );
}

function ReassignmentEntry({ reassignment }: { reassignment: Reassignment }) {
  const language = useLanguage();
  const { formatDateTime } = useFormatters();
  const description = describeReassignment(reassignment, language);
  return (
    <>
      <View className="flex-row gap-1.5">
        <Icon name="return-down-forward" size={16} color="textMuted" />
        <View className="flex-1">
          <Note>{`${description} · ${formatDateTime(reassignment.createdAt)}`}</Note>
        </View>
      </View>
      <Comment text={reassignment.comment} />
    </>
  );
}

function useStepTime({ step, isLast }: StepProps): string | null {
  const { t } = useTranslation('flowDetail', { keyPrefix: 'timeline' });
  const { formatDateTime, formatShortDate } = useFormatters();
  switch (step.status) {
    case 'pending':
      return step.assignedAt && t('since', { date: formatShortDate(step.assignedAt) });
    case 'waiting':
      return isLast ? t('lastStep') : t('step', { position: step.position });
    case 'skipped':
      return null;
    default:
      return step.actedAt && formatDateTime(step.actedAt);
  }
}

function StepEntry({ step, isLast }: StepProps) {
  const { t } = useTranslation('flowDetail');
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const isViewer = useCurrentUser().id === step.approver?.id;
  const name = getApproverName(step, language);
  const notes = [useStepTime({ step, isLast }), ...describeStepRouting(step, language)];
  const [firstNote, ...otherNotes] = notes.filter((note) => note !== null);

  return (
    <View role="listitem" className="flex-row gap-3">
      <StepMarker status={step.status} name={name} hasConnector={!isLast} />
      <View className={`flex-1 gap-1.5 ${isLast ? '' : 'pb-5'}`}>
        <View accessible className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink grow" style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
            <Typography variant="label">{isViewer ? t('timeline.you') : name}</Typography>
            {firstNote ? <Note>{firstNote}</Note> : null}
          </View>
          <RequestStatusPill status={step.status} />
        </View>
        {otherNotes.map((note) => (
          <Note key={note}>{note}</Note>
        ))}
        <Comment text={step.comment} />
        {step.reassignments.map((reassignment, index) => (
          <ReassignmentEntry key={index} reassignment={reassignment} />
        ))}
      </View>
    </View>
  );
}

export function TimelineCard({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation('flowDetail');
  return (
    <Card className="gap-3">
      <SectionHeading title={t('timeline.title')} />
      <View role="list">
        {steps.map((step) => (
          <StepEntry key={step.id} step={step} isLast={step === steps.at(-1)} />
        ))}
      </View>
    </Card>
  );
}
