import { apiClient } from './client';
import type { PageColleague } from './generated';

export async function searchColleagues(searchText: string): Promise<PageColleague> {
  return (await apiClient.get<PageColleague>('/users', { params: { searchText } })).data;
}
