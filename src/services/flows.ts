import { apiClient } from './client';
import type {
  FlowDetail,
  ListFlowsData,
  ListFlowsResponse,
  ReassignStepRequest,
  StepDecisionRequest,
} from './generated';

export type FlowFilters = Omit<NonNullable<ListFlowsData['query']>, 'cursor' | 'limit'>;

export async function fetchFlowPage(filters: FlowFilters, cursor?: string) {
  return (
    await apiClient.get<ListFlowsResponse>('/flows', {
      params: { ...filters, cursor },
    })
  ).data;
}

export interface StepReference {
  flowId: string;
  stepId: string;
}

async function postToFlow(flowId: string, path: string, body?: object): Promise<FlowDetail> {
  return (await apiClient.post<FlowDetail>(`/flows/${flowId}/${path}`, body)).data;
}

export async function fetchFlow(flowId: string): Promise<FlowDetail> {
  return (await apiClient.get<FlowDetail>(`/flows/${encodeURIComponent(flowId)}`)).data;
}

export function decideStep({ flowId, stepId }: StepReference, body: StepDecisionRequest) {
  return postToFlow(flowId, `steps/${stepId}/act`, body);
}

export function reassignStep({ flowId, stepId }: StepReference, body: ReassignStepRequest) {
  return postToFlow(flowId, `steps/${stepId}/reassign`, body);
}

export function cancelFlow(flowId: string) {
  return postToFlow(flowId, 'cancel');
}

export function sendReminder(flowId: string) {
  return postToFlow(flowId, 'remind');
}

/** Returns the new draft. Repeating a `draftId` returns the same draft. */
export function copyFlow({ flowId, draftId }: { flowId: string; draftId: string }) {
  return postToFlow(flowId, 'copy', { id: draftId });
}
