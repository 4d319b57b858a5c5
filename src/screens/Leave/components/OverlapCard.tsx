import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/composites/SectionHeading';
import { Card } from '@/components/primitives/Card';
import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';
import { StatusPill } from '@/components/primitives/StatusPill';
import { Typography } from '@/components/primitives/Typography';
import type { useLeaveRequestCalendar } from '@/hooks/leave';
import type { LeaveRequestDetail } from '@/services/generated';

import { groupByPerson, listAbsences } from '../periods';
import { AbsenceGrid } from './AbsenceGrid';

interface OverlapCardProps {
  request: LeaveRequestDetail;
  query: ReturnType<typeof useLeaveRequestCalendar>;
}

export function OverlapCard({ request, query }: OverlapCardProps) {
  const { t } = useTranslation(['leave', 'common']);
  const calendar = query.data;
  if (query.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-24 rounded-card" />
      </SkeletonGroup>
    );
  }
  if (!calendar) {
    const description = t(
      query.isPaused ? 'common:loadError.offlineDescription' : 'overlap.loadError',
    );
    return <NoGridCard description={description} />;
  }

  const people = groupByPerson(listAbsences(calendar));
  const requester = people.filter(({ user }) => user.id === request.requester.id);
  const others = people.filter(({ user }) => user.id !== request.requester.id);
  if (others.length === 0) return <NoGridCard description={t('overlap.none')} />;
  return (
    <Card className="gap-2">
      <SectionHeading
        title={t('overlap.heading')}
        trailing={
          <StatusPill label={t('overlap.count', { count: others.length })} tone="warning" />
        }
      />
      <AbsenceGrid
        calendar={calendar}
        range={request}
        people={[...requester, ...others]}
        highlightedUserId={request.requester.id}
      />
    </Card>
  );
}

function NoGridCard({ description }: { description: string }) {
  const { t } = useTranslation('leave');
  return (
    <Card className="gap-1">
      <SectionHeading title={t('overlap.heading')} />
      <Typography variant="detail" color="textMuted">
        {description}
      </Typography>
    </Card>
  );
}
