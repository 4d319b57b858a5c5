import { apiClient } from './client';
import type { Dashboard } from './generated';

export async function fetchDashboard(): Promise<Dashboard> {
  const response = await apiClient.get<Dashboard>('/dashboard');
  return response.data;
}
