import { apiClient } from './client';
import type { ListInboxItemsData, ListInboxItemsResponse } from './generated';

type InboxParameters = NonNullable<ListInboxItemsData['query']>;

export type InboxFilters = Omit<InboxParameters, 'cursor' | 'limit'>;
export type InboxItem = ListInboxItemsResponse['items'][number];

export async function fetchInboxPage(params: InboxParameters) {
  return (await apiClient.get<ListInboxItemsResponse>('/inbox', { params })).data;
}
