import { DetailLayout } from '@/components/layouts/DetailLayout';
import { useDashboard } from '@/hooks/dashboard';

import { AwaitingCard } from './components/AwaitingCard';
import { CountTiles } from './components/CountTiles';
import { DashboardHeader } from './components/DashboardHeader';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { FlowsInProgress } from './components/FlowsInProgress';
import { Shortcuts } from './components/Shortcuts';

export function DashboardScreen() {
  const query = useDashboard();
  const dashboard = query.data;
  return (
    <DetailLayout header={<DashboardHeader />} query={query} skeleton={<DashboardSkeleton />}>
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
