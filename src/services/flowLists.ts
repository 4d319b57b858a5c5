import { apiClient } from './client';
import type { ListFlowsData, ListFlowsResponse } from './generated';

export type FlowFilters = Omit<NonNullable<ListFlowsData['query']>, 'cursor' | 'limit'>;

export async function fetchFlowPage(filters: FlowFilters, cursor?: string) {
  const response = await apiClient.get<ListFlowsResponse>('/flows', {
    params: { ...filters, cursor },
  });
  return response.data;
}
