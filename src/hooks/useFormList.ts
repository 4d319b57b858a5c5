import { useQuery } from '@tanstack/react-query';

import { fetchForms } from '@/services/formList';

import { queryKeys } from './queryKeys';

export function useFormList() {
  return useQuery({ queryKey: queryKeys.formList, queryFn: fetchForms });
}
