import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { FormValues } from '@/forms/fields';
import { fetchForm, fetchForms, fetchRoutePreview } from '@/services/forms';

import { queryKeys } from './queryKeys';

const ROUTE_PREVIEW_GC_TIME_MS = 5 * 60 * 1000;

export function useFormList() {
  return useQuery({ queryKey: queryKeys.formList, queryFn: fetchForms });
}

export function useFormDefinition(formId: string) {
  return useQuery({
    queryKey: queryKeys.form(formId),
    queryFn: () => fetchForm(formId),
    // No socket event announces a new version.
    staleTime: 0,
  });
}

export function useRoutePreview(formId: string, amounts: FormValues) {
  return useQuery({
    queryKey: queryKeys.routePreview(formId, amounts),
    queryFn: () => fetchRoutePreview(formId, amounts),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: ROUTE_PREVIEW_GC_TIME_MS,
    meta: { persist: false },
  });
}
