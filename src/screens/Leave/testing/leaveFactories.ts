import { createLeaveSummary } from '@/testing/listFactories';
import { SOFIA } from '@/testing/people';

/** Sets the clock to Tuesday 10 March 2020 for each test of the file. */
export function freezeDate() {
  beforeEach(() => jest.setSystemTime(new Date('2020-03-10T12:00:00Z')));
}

export function createBalance(overrides = {}) {
  return {
    leaveTypeId: 'type-annual',
    leaveTypeName: 'Annual leave',
    allowHalfDay: true,
    year: 2020,
    entitled: '25',
    used: '7.5',
    pending: '3',
    available: '14.5',
    ...overrides,
  };
}

export function createOverview(overrides = {}) {
  const studyLeave = createBalance({
    leaveTypeId: 'type-study',
    leaveTypeName: 'Study leave',
    allowHalfDay: false,
    entitled: '5',
    used: '0',
    pending: '0',
    available: '5',
  });
  return {
    balances: [createBalance(), studyLeave],
    nextHoliday: { date: '2020-04-10', name: 'Good Friday' },
    ...overrides,
  };
}

export function createPreview(overrides = {}) {
  const years = [{ year: 2020, days: '3', available: '14.5', remaining: '11.5' }];
  return { days: '3', years, holidays: [], weekendDayCount: 0, overlap: null, ...overrides };
}

export function createLeaveDetail(overrides = {}) {
  return createLeaveSummary({
    reason: 'Visiting my parents',
    attachment: null,
    delegate: null,
    decider: null,
    onBehalfOf: null,
    decidedAt: null,
    comment: null,
    withdrawal: null,
    balances: [createBalance()],
    canDecide: false,
    canCancel: false,
    canWithdraw: false,
    canCancelWithdrawal: false,
    ...overrides,
  });
}

export function createAbsence(date: string, overrides = {}) {
  return {
    user: SOFIA,
    start: date,
    end: date,
    halfDay: false,
    workingDates: [date],
    request: null,
    ...overrides,
  };
}

export function createCalendar(overrides = {}) {
  return { weekendDays: [6, 7], holidays: [], absences: [], ...overrides };
}
