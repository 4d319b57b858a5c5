import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { addDays, differenceInCalendarMonths, format, parse, parseISO } from 'date-fns';

import type {
  BalanceSummary,
  DateRange,
  HolidaySummary,
  LeaveDecision,
  LeaveRequestDetail,
  LeaveSubmission,
  LeaveTypeSummary,
} from '../../src/services/generated';

import type { AccountKey } from './accounts';
import { signInToApi } from './server';

/** The seed has full balances and no leave in June of this year. */
const NEXT_YEAR = new Date().getFullYear() + 1;

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns the Monday of the week in NEXT_YEAR whose only holiday is on Wednesday. */
export async function getHolidayWeekStart(api: AxiosInstance): Promise<string> {
  const { data } = await api.get<HolidaySummary[]>('/holidays', { params: { year: NEXT_YEAR } });
  const holiday = data.find(({ name }) => name === "Founders' Day");
  if (!holiday) throw new Error(`The seed has no Founders' Day in ${NEXT_YEAR}`);
  return shiftDate(holiday.date, -2);
}

/** Submits annual leave, by default for a Monday and a Tuesday in June of NEXT_YEAR. */
export async function submitLeave(
  api: AxiosInstance,
  overrides: Partial<LeaveSubmission> = {},
): Promise<LeaveRequestDetail> {
  const leaveTypes = (await api.get<LeaveTypeSummary[]>('/leave/types')).data;
  const start = await getHolidayWeekStart(api);
  const defaults = {
    id: randomUUID(),
    leaveTypeId: leaveTypes[0]?.id,
    start,
    end: shiftDate(start, 1),
  };
  return (await api.post<LeaveRequestDetail>('/leave/requests', { ...defaults, ...overrides }))
    .data;
}

export async function decideLeave(
  account: AccountKey,
  request: LeaveRequestDetail,
  decision: LeaveDecision = { action: 'approve' },
): Promise<void> {
  const api = await signInToApi(account);
  await api.post(`/leave/requests/${request.id}/act`, decision);
}

export async function getAnnualBalance(api: AxiosInstance): Promise<BalanceSummary | undefined> {
  return (await api.get<BalanceSummary[]>('/leave/balances', { params: { year: NEXT_YEAR } }))
    .data[0];
}

/** Presses a day of the calendar on screen, after stepping to its month. */
export async function pressDay(page: Page, date: string): Promise<void> {
  const day = parseISO(date);
  const monthHeading = page.getByRole('heading', { name: /^[A-Z][a-z]+ \d{4}$/ });
  const shownMonth = parse(await monthHeading.innerText(), 'MMMM yyyy', day);
  const monthCount = differenceInCalendarMonths(day, shownMonth);
  const stepButton = page.getByRole('button', {
    name: monthCount > 0 ? 'Next month' : 'Previous month',
  });
  for (let stepCount = 0; stepCount < Math.abs(monthCount); stepCount += 1)
    await stepButton.click();
  await expect(monthHeading).toHaveText(format(day, 'MMMM yyyy'));
  await page.getByRole('button', { name: format(day, 'EEEE d MMMM yyyy') }).click();
}

export async function selectDates(page: Page, { start, end }: DateRange): Promise<void> {
  await pressDay(page, start);
  await pressDay(page, end);
}
