import type { AttachmentSummary, FlowDetail, TimelineStep } from '@/services/generated';

import { DANIEL, MAYA } from './people';

export function createStep(overrides: Partial<TimelineStep> = {}): TimelineStep {
  return {
    id: 'step-1',
    position: 1,
    status: 'pending',
    approver: MAYA,
    onBehalfOf: null,
    routingReason: null,
    replacedApprover: null,
    skipReason: null,
    threshold: null,
    comment: null,
    assignedAt: '2020-03-05T12:00:00Z',
    actedAt: null,
    reassignments: [],
    ...overrides,
  };
}

export function createAttachment(overrides: Partial<AttachmentSummary> = {}): AttachmentSummary {
  return {
    id: 'attachment-1',
    fieldKey: 'field',
    name: 'Train ticket.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 84 * 1024,
    ...overrides,
  };
}

/** A flow of Daniel's that waits for Maya. */
export function createPendingFlow(overrides: Partial<FlowDetail> = {}): FlowDetail {
  const { id, position, onBehalfOf, assignedAt } = createStep();
  return {
    id: 'flow-1',
    number: 1042,
    status: 'pending',
    formId: 'form-1',
    formName: 'Expense claim',
    formIcon: 'receipt',
    formVersion: 1,
    organizationName: 'Alder Group',
    title: 'Client workshop',
    totalAmount: '219.75',
    initiator: DANIEL,
    initiatorEmail: 'daniel@alder.example',
    fields: [{ type: 'text', key: 'purpose', label: 'Purpose', required: true }],
    values: { purpose: 'Client workshop' },
    revision: 2,
    attachments: [],
    steps: [createStep()],
    stepStatuses: ['pending'],
    currentStep: { id, position, onBehalfOf, assignedAt, approver: MAYA },
    sourceFlow: null,
    canDecide: true,
    canCancel: false,
    canRemind: false,
    canCopy: false,
    remindedAt: null,
    updatedAt: assignedAt,
    submittedAt: assignedAt,
    finishedAt: null,
    ...overrides,
  };
}

export function createCompletedFlow(overrides: Partial<FlowDetail> = {}): FlowDetail {
  const finishedAt = '2020-03-06T23:30:00Z';
  return createPendingFlow({
    status: 'completed',
    steps: [createStep({ status: 'approved', actedAt: finishedAt })],
    stepStatuses: ['approved'],
    currentStep: null,
    canDecide: false,
    finishedAt,
    ...overrides,
  });
}

/** The overrides of a flow whose form has one field, labelled "Field". */
export function createSingleField(field: object, value: unknown): Partial<FlowDetail> {
  return {
    fields: [{ key: 'field', label: 'Field', required: false, ...field }],
    values: { field: value },
  };
}
