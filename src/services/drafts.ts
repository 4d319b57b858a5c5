import type { FormValues } from '@/forms/fields';

import { apiClient } from './client';
import type { FlowDetail } from './generated';

interface DraftContent {
  formId: string;
  formVersion: number;
  values: FormValues;
}

export async function putDraft(flowId: string, content: DraftContent): Promise<void> {
  await apiClient.put(`/flows/${flowId}`, content);
}

export async function submitDraft(flowId: string): Promise<FlowDetail> {
  const response = await apiClient.post<FlowDetail>(`/flows/${flowId}/submit`);
  return response.data;
}

export async function deleteServerDraft(flowId: string): Promise<void> {
  await apiClient.delete(`/flows/${flowId}`);
}
