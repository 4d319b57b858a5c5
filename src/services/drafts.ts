import type { FormValues } from '@/forms/fields';

import { apiClient } from './client';
import type { FlowDetail } from './generated';

interface DraftContent {
  formId: string;
  formVersion: number;
  baseRevision: number;
  values: FormValues;
}

export async function putDraft(flowId: string, content: DraftContent): Promise<FlowDetail> {
  return (await apiClient.put<FlowDetail>(`/flows/${flowId}`, content)).data;
}

export async function submitDraft(flowId: string): Promise<FlowDetail> {
  return (await apiClient.post<FlowDetail>(`/flows/${flowId}/submit`)).data;
}

export async function deleteServerDraft(flowId: string): Promise<void> {
  await apiClient.delete(`/flows/${flowId}`);
}
