import { DetailLayout } from '@/components/layouts/DetailLayout';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function DashboardScreen() {
  return <DetailLayout isTabRoot title={useCurrentUser().name} />;
}
