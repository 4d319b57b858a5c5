import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchColleagues } from '@/services/colleagues';

import { queryKeys } from './queryKeys';

/** The first page of colleagues that match `searchText`. */
export function useColleagues(searchText: string) {
  return useQuery({
    queryKey: queryKeys.people(searchText),
    queryFn: () => searchColleagues(searchText),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
