import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarCard } from '@/components/composites/CalendarCard';
import { MonthCalendar } from '@/components/composites/MonthCalendar';
import { SectionHeading } from '@/components/composites/SectionHeading';
import { DetailLayout } from '@/components/layouts/DetailLayout';
import { Card } from '@/components/primitives/Card';
import { Typography } from '@/components/primitives/Typography';
import { useDelegationOverview } from '@/hooks/delegations';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import { DelegatePicker } from '@/screens/shared/DelegatePicker';
import type { DateRange, UserSummary } from '@/services/generated';

import { DelegationList } from './components/DelegationList';
import { SaveFooter } from './components/SaveFooter';

export function DelegationScreen() {
  const { t } = useTranslation('delegation');
  const today = useToday();
  const { weekendDays } = useCurrentUser().organization;
  const query = useDelegationOverview();
  const [chosenDelegate, setChosenDelegate] = useState<UserSummary | null>(null);
  const [dates, setDates] = useState<DateRange | null>(null);
  const delegate = chosenDelegate ?? query.data?.suggestedDelegate ?? null;

  const footer = <SaveFooter delegate={delegate} dates={dates} onSaved={() => setDates(null)} />;
  return (
    <DetailLayout title={t('title')} query={query} footer={query.data && footer}>
      <Typography color="textMuted">{t('introduction')}</Typography>
      <DelegationList direction="outgoing" delegations={query.data?.outgoing ?? []} />
      <DelegationList direction="incoming" delegations={query.data?.incoming ?? []} />
      <SectionHeading title={t('create.heading')} className="mt-2" />
      <Card>
        <DelegatePicker delegate={delegate} onChange={setChosenDelegate} />
      </Card>
      <CalendarCard>
        <MonthCalendar
          mode="range"
          value={dates}
          onChange={setDates}
          today={today}
          minDate={today}
          weekendDays={weekendDays}
        />
      </CalendarCard>
    </DetailLayout>
  );
}
