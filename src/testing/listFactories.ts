import { subDays } from 'date-fns/subDays';

import { DANIEL, MAYA, PRIYA } from './people';

const TIMESTAMP = '2020-03-05T12:00:00Z';

export function getTimestampDaysAgo(dayCount: number) {
  return subDays(new Date(), dayCount).toISOString();
}

export function createFormSummary(overrides = {}) {
  return {
    id: 'form-expense',
    name: 'Expense claim',
    description: 'Claim back what you paid',
    category: 'Finance',
    icon: 'receipt',
    isActive: true,
    ...overrides,
  };
}

export function createFlowSummary(overrides = {}) {
  return {
    id: 'flow-1',
    number: 1042,
    status: 'pending',
    formId: 'form-expense',
    formName: 'Expense claim',
    formIcon: 'receipt',
    title: 'Client workshop',
    totalAmount: '1219.75',
    initiator: MAYA,
    stepStatuses: ['approved', 'pending', 'waiting'],
    currentStep: {
      id: 'step-2',
      position: 2,
      approver: PRIYA,
      onBehalfOf: null,
      assignedAt: TIMESTAMP,
    },
    canDecide: false,
    updatedAt: TIMESTAMP,
    submittedAt: TIMESTAMP,
    finishedAt: null,
    ...overrides,
  };
}

export function createLeaveSummary(overrides = {}) {
  return {
    id: 'leave-1',
    requester: DANIEL,
    leaveType: { id: 'type-annual', name: 'Annual leave', allowHalfDay: true },
    start: '2020-03-24',
    end: '2020-03-26',
    halfDay: false,
    days: '3',
    status: 'pending',
    isWithdrawalPending: false,
    waitingWith: MAYA,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createFlowInboxItem(overrides = {}, waitingSince = getTimestampDaysAgo(3)) {
  const flow = createFlowSummary({ initiator: DANIEL, canDecide: true, ...overrides });
  return { kind: 'flow', id: flow.id, waitingSince, flow };
}

export function createLeaveInboxItem(overrides = {}, waitingSince = getTimestampDaysAgo(1)) {
  const leave = createLeaveSummary(overrides);
  return { kind: 'leave', id: leave.id, waitingSince, leave };
}

export function createDashboard(overrides = {}) {
  return {
    inboxCounts: { flow: 3, leave: 1 },
    oldestInboxEntry: { kind: 'flow', id: 'flow-9', waitingSince: getTimestampDaysAgo(3) },
    pendingFlowCount: 2,
    completedFlowCount: 11,
    completedStartDate: '2020-02-05',
    leaveBalance: { leaveTypeName: 'Annual leave', available: '14.5' },
    flowsInProgress: [createFlowSummary()],
    ...overrides,
  };
}
