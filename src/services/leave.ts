import { apiClient } from './client';
import type {
  BalanceSummary,
  DateRange,
  DelegateOffer,
  LeaveCalendar,
  LeaveDecision,
  LeaveOverview,
  LeavePeriod,
  LeavePreview,
  LeaveRequestDetail,
  LeaveRequestSummary,
  LeaveScope,
  LeaveStatusFilter,
  LeaveSubmission,
  PageLeaveRequestSummary,
} from './generated';

export interface LeaveListFilters {
  scope: LeaveScope;
  status?: LeaveStatusFilter;
  searchText?: string;
}

// `requestId` can come from a deep link.
function getRequestPath(requestId: string): string {
  return `/leave/requests/${encodeURIComponent(requestId)}`;
}

export async function fetchLeaveOverview(): Promise<LeaveOverview> {
  return (await apiClient.get<LeaveOverview>('/leave/overview')).data;
}

export async function fetchLeaveBalances(year: number): Promise<BalanceSummary[]> {
  return (await apiClient.get<BalanceSummary[]>('/leave/balances', { params: { year } })).data;
}

export async function fetchDelegateOffer(): Promise<DelegateOffer> {
  return (await apiClient.get<DelegateOffer>('/leave/delegate-offer')).data;
}

export async function fetchLeaveCalendar(
  scope: LeaveScope,
  range: DateRange,
): Promise<LeaveCalendar> {
  return (await apiClient.get<LeaveCalendar>('/leave/calendar', { params: { scope, ...range } }))
    .data;
}

export async function previewLeave(period: LeavePeriod): Promise<LeavePreview> {
  return (await apiClient.post<LeavePreview>('/leave/preview', period)).data;
}

export async function fetchLeaveRequests(
  filters: LeaveListFilters,
  cursor?: string,
): Promise<PageLeaveRequestSummary> {
  const params = { ...filters, cursor };
  return (await apiClient.get<PageLeaveRequestSummary>('/leave/requests', { params })).data;
}

export async function fetchLeaveRequest(requestId: string): Promise<LeaveRequestDetail> {
  return (await apiClient.get<LeaveRequestDetail>(getRequestPath(requestId))).data;
}

export async function fetchLeaveRequestCalendar(requestId: string): Promise<LeaveCalendar> {
  return (await apiClient.get<LeaveCalendar>(`${getRequestPath(requestId)}/calendar`)).data;
}

export async function submitLeaveRequest(submission: LeaveSubmission): Promise<LeaveRequestDetail> {
  return (await apiClient.post<LeaveRequestDetail>('/leave/requests', submission)).data;
}

async function postAction(
  requestId: string,
  action: string,
  body?: object,
): Promise<LeaveRequestDetail> {
  return (await apiClient.post<LeaveRequestDetail>(`${getRequestPath(requestId)}/${action}`, body))
    .data;
}

/** Decides what the user saw: the withdrawal if one was pending, else the request. */
export function decideLeaveRequest(
  request: Pick<LeaveRequestSummary, 'id' | 'isWithdrawalPending'>,
  decision: LeaveDecision,
): Promise<LeaveRequestDetail> {
  return postAction(request.id, request.isWithdrawalPending ? 'withdrawal/act' : 'act', decision);
}

export function cancelLeaveRequest(requestId: string): Promise<LeaveRequestDetail> {
  return postAction(requestId, 'cancel');
}

export function requestWithdrawal(
  requestId: string,
  reason: string | null,
): Promise<LeaveRequestDetail> {
  return postAction(requestId, 'withdrawal', { reason });
}

export function cancelWithdrawal(requestId: string): Promise<LeaveRequestDetail> {
  return postAction(requestId, 'withdrawal/cancel');
}
