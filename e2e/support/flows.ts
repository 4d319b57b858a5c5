import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import type { FlowDetail, FormSummary, StepDecisionRequest } from '../../src/services/generated';
import type { AccountKey } from './accounts';
import { signInToApi } from './server';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface FlowContent {
  formName: string;
  values: Record<string, unknown>;
  /** Files by field key: an array for a file or image field, one file for a signature. */
  files?: Record<string, TestFile | TestFile[]>;
}

async function uploadFile(
  api: AxiosInstance,
  flowId: string,
  fieldKey: string,
  file: TestFile,
): Promise<string> {
  const id = randomUUID();
  const body = new FormData();
  body.set('id', id);
  body.set('ownerType', 'flow');
  body.set('ownerId', flowId);
  body.set('fieldKey', fieldKey);
  const content = new Blob([new Uint8Array(file.buffer)], { type: file.mimeType });
  body.set('file', content, encodeURIComponent(file.name));
  await api.post('/attachments', body);
  return id;
}

export async function submitFlow(
  api: AxiosInstance,
  { formName, values, files = {} }: FlowContent,
): Promise<FlowDetail> {
  const { data: forms } = await api.get<FormSummary[]>('/forms');
  const formId = forms.find((form) => form.name === formName)?.id;
  const flowId = randomUUID();
  await api.put(`/flows/${flowId}`, { formId, values });

  const fileValues: Record<string, unknown> = {};
  for (const [fieldKey, fieldFiles] of Object.entries(files)) {
    const uploads = [fieldFiles].flat().map((file) => uploadFile(api, flowId, fieldKey, file));
    const attachmentIds = await Promise.all(uploads);
    fileValues[fieldKey] = Array.isArray(fieldFiles) ? attachmentIds : attachmentIds[0];
  }
  await api.put(`/flows/${flowId}`, { formId, values: { ...values, ...fileValues } });
  return (await api.post<FlowDetail>(`/flows/${flowId}/submit`)).data;
}

/** Submits a claim of 219.75, which goes to the initiator's manager and then to `finance`. */
export function submitExpenseClaim(
  api: AxiosInstance,
  values: Record<string, unknown> = {},
  receipts: TestFile[] = [],
): Promise<FlowDetail> {
  return submitFlow(api, {
    formName: 'Expense claim',
    values: {
      purpose: 'Client workshop, York',
      date: '2026-03-04',
      expenses: [
        { item: 'Train, return', amount: '186.40' },
        { item: 'Lunch', amount: '33.35' },
      ],
      ...values,
    },
    files: { receipts },
  });
}

/** Decides the current step of `flow` as `approver`, and returns the updated flow. */
export async function decideStep(
  approver: AccountKey,
  flow: FlowDetail,
  decision: StepDecisionRequest = { action: 'approve' },
): Promise<FlowDetail> {
  const api = await signInToApi(approver);
  const path = `/flows/${flow.id}/steps/${flow.currentStep?.id}/act`;
  return (await api.post<FlowDetail>(path, decision)).data;
}

export async function completeExpenseClaim(flow: FlowDetail): Promise<FlowDetail> {
  return decideStep('finance', await decideStep('manager', flow));
}
