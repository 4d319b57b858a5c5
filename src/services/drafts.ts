import type { FormValues } from '@/forms/fields';

import { apiClient } from './client';
import type { FlowDetail, FormDetail, RoutePreview } from './generated';

interface DraftContent {
  formId: string;
  formVersion: number;
  values: FormValues;
}

export async function fetchForm(formId: string): Promise<FormDetail> {
  const response = await apiClient.get<FormDetail>(`/forms/${formId}`);
  return response.data;
}

export async function fetchRoutePreview(formId: string, values: FormValues): Promise<RoutePreview> {
  const response = await apiClient.post<RoutePreview>('/flows/route-preview', { formId, values });
  return response.data;
}

export async function putDraft(flowId: string, content: DraftContent): Promise<FlowDetail> {
  const response = await apiClient.put<FlowDetail>(`/flows/${flowId}`, content);
  return response.data;
}

export async function submitDraft(flowId: string): Promise<FlowDetail> {
  const response = await apiClient.post<FlowDetail>(`/flows/${flowId}/submit`);
  return response.data;
}

export async function deleteServerDraft(flowId: string): Promise<void> {
  await apiClient.delete(`/flows/${flowId}`);
}
