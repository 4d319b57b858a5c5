/**
 * The key of every query. A plain array is also the prefix that invalidates the keys built on it.
 * Filters must be serializable as JSON, because keys are persisted.
 */
export const queryKeys = {
  all: [],
  profile: ['profile'],
  devices: ['devices'],
  people: (searchText: string) => ['people', searchText],

  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  unreadNotificationCount: ['notifications', 'unreadCount'],

  dashboard: ['dashboard'],
  inbox: ['inbox'],
  inboxList: (filters: object) => ['inbox', filters],

  formList: ['forms', 'list'],
  form: (formId: string) => ['forms', 'detail', formId],
  routePreview: (formId: string, amounts: object) => ['forms', 'route', formId, amounts],
  openedDraft: (flowId: string) => ['openedDraft', flowId],
  attachmentUri: (attachmentId: string) => ['attachmentUri', attachmentId],
  pdfPreview: (uri: string) => ['pdfPreview', uri],

  flowLists: ['flows', 'list'],
  flowList: (filters: object) => ['flows', 'list', filters],
  flowDetails: ['flows', 'detail'],
  flow: (flowId: string) => ['flows', 'detail', flowId],

  /** The prefix of everything that a change to any leave request can affect. */
  leaveSummaries: ['leave', 'summary'],
  leaveOverview: ['leave', 'summary', 'overview'],
  leaveBalances: (year: number) => ['leave', 'summary', 'balances', year],
  leaveList: (filters: object) => ['leave', 'summary', 'list', filters],
  leaveCalendar: (filters: object) => ['leave', 'summary', 'calendar', filters],
  leavePreview: (filters: object) => ['leave', 'summary', 'preview', filters],
  leaveRequests: ['leave', 'detail'],
  leaveRequest: (requestId: string) => ['leave', 'detail', requestId],

  delegations: ['delegations'],
  delegationOverview: ['delegations', 'overview'],
  delegateOffer: ['delegations', 'offer'],
} as const;
