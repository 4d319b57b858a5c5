import { apiClient } from './client';
import type { Dashboard } from './generated';

export async function fetchDashboard(): Promise<Dashboard> {
  return (await apiClient.get<Dashboard>('/dashboard')).data;
}
