import { useQuery } from '@tanstack/react-query';

import { fetchDashboard } from '@/services/dashboard';

import { queryKeys } from './queryKeys';

export function useDashboard() {
  return useQuery({ queryKey: queryKeys.dashboard, queryFn: fetchDashboard });
}
