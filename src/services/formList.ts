import { apiClient } from './client';
import type { FormSummary } from './generated';

/** Returns every form of the organization. Retired ones still have flows to filter by. */
export async function fetchForms(): Promise<FormSummary[]> {
  const response = await apiClient.get<FormSummary[]>('/forms', {
    params: { includeRetired: true },
  });
  return response.data;
}
