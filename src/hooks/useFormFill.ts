import { keepPreviousData, onlineManager, useQuery } from '@tanstack/react-query';

import type { FormValues } from '@/forms/fields';
import { usePlatform } from '@/platform/PlatformProvider';
import { fetchForm, fetchRoutePreview } from '@/services/drafts';
import { openDraft } from '@/stores/drafts/opening';

import { queryKeys } from './queryKeys';
import { useCurrentUser } from './useCurrentUser';

const ROUTE_PREVIEW_GC_TIME_MS = 5 * 60 * 1000;

export function useFormDefinition(formId: string) {
  return useQuery({
    queryKey: queryKeys.form(formId),
    queryFn: () => fetchForm(formId),
    // No socket event announces a new version.
    staleTime: 0,
  });
}

/** Reads a draft once for the life of the caller. From then on the form holds its values. */
export function useOpenedDraft(draftId: string, isNew: boolean) {
  const userId = useCurrentUser().id;
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: queryKeys.openedDraft(draftId),
    queryFn: () =>
      openDraft({ userId, draftId, isNew, isOnline: onlineManager.isOnline(), fileStore }),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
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
