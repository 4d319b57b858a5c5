import type { FormValues } from '@/forms/fields';

import { apiClient } from './client';
import type { FormDetail, FormSummary, RoutePreview } from './generated';

/** Returns every form of the organization. Retired ones still have flows to filter by. */
export async function fetchForms(): Promise<FormSummary[]> {
  return (
    await apiClient.get<FormSummary[]>('/forms', {
      params: { includeRetired: true },
    })
  ).data;
}

export async function fetchForm(formId: string): Promise<FormDetail> {
  return (await apiClient.get<FormDetail>(`/forms/${encodeURIComponent(formId)}`)).data;
}

export async function fetchRoutePreview(formId: string, values: FormValues): Promise<RoutePreview> {
  return (await apiClient.post<RoutePreview>('/flows/route-preview', { formId, values })).data;
}
