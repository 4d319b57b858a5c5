import { DetailLayout } from '@/components/layouts/DetailLayout';
import { useDashboard } from '@/hooks/dashboard';
import { useRefetchNotifications } from '@/screens/shared/hooks/useRefetchNotifications';

import { AwaitingCard } from './components/AwaitingCard';
import { CountTiles } from './components/CountTiles';
import { DashboardHeader } from './components/DashboardHeader';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { FlowsInProgress } from './components/FlowsInProgress';
import { Shortcuts } from './components/Shortcuts';

export function DashboardScreen() {
  const query = useDashboard();
  const refetchNotifications = useRefetchNotifications();
  const dashboard = query.data;
  const refetch = () => Promise.all([query.refetch(), refetchNotifications()]);
  return (
    <DetailLayout
      header={<DashboardHeader />}
      query={{ ...query, refetch }}
      skeleton={<DashboardSkeleton />}
    >
      {dashboard && (
        <>
          <AwaitingCard dashboard={dashboard} />
          <CountTiles dashboard={dashboard} />
          <Shortcuts />
          <FlowsInProgress flows={dashboard.flowsInProgress} />
        </>
      )}
    </DetailLayout>
  );
}
