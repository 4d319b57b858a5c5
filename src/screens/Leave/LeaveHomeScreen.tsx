import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSkeletons } from '@/components/composites/CardSkeletons';
import { Banner } from '@/components/composites/Banner';
import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import { SectionHeading } from '@/components/composites/SectionHeading';
import { ListLayout } from '@/components/layouts/ListLayout';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { useFormatters } from '@/formatting/formatters';
import { useLeaveList, useLeaveOverview } from '@/hooks/leave';

import { BalanceCards } from './components/BalanceCards';
import { HistoryRow } from './components/HistoryRow';

export function LeaveHomeScreen() {
  const { t } = useTranslation('leave');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const overview = useLeaveOverview();
  const history = useLeaveList({ scope: 'own' });
  const holiday = overview.data?.nextHoliday;

  const header = (
    <View className="gap-2.5">
      <BalanceCards query={overview} />
      <Button
        label={t('apply.title')}
        icon="add"
        onPress={() => navigation.navigate('ApplyLeave')}
      />
      {holiday && (
        <Banner
          icon="flag-outline"
          message={t('home.nextHoliday', {
            name: holiday.name,
            date: formatShortDate(holiday.date),
          })}
        />
      )}
      <SectionHeading title={t('home.history')} className="mt-2" />
    </View>
  );
  return (
    <ListLayout
      isTabRoot
      title={t('home.title')}
      query={history}
      action={
        <IconButton
          icon="people-outline"
          variant="surface"
          label={t('calendar.title')}
          onPress={() => navigation.navigate('TeamCalendar')}
        />
      }
    >
      <PagedList
        query={history}
        items={history.data ?? []}
        header={header}
        renderItem={({ item }) => <HistoryRow request={item} />}
        skeleton={<CardSkeletons hasFooter={false} />}
        empty={
          <EmptyMessage
            icon="sunny-outline"
            tone="warning"
            title={t('home.emptyTitle')}
            description={t('home.emptyDescription')}
          />
        }
        onRefresh={() => Promise.all([overview.refetch(), history.refetch()])}
      />
    </ListLayout>
  );
}
