import type { Page } from '@playwright/test';

import { getCredentials } from './support/accounts';
import {
  approveOpenRequest,
  chooseOption,
  getButton,
  getRow,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
} from './support/controls';
import { uploadFile } from './support/formFill';
import {
  decideLeave,
  getAnnualBalance,
  getHolidayWeekStart,
  pressDay,
  selectDates,
  shiftDate,
  submitLeave,
} from './support/leave';
import { dropResponse, failRoute } from './support/network';
import { createPdfFile } from './support/sampleFiles';
import { signInToApi } from './support/server';
import { signIn, submitCredentials } from './support/signIn';
import { expect, test } from './support/test';

/** Opens the employee's form from the Dashboard, and returns the Monday of a week with a holiday. */
async function openLeaveForm(page: Page): Promise<string> {
  await signIn(page, 'employee');
  await pressButton(page, 'Apply leave');
  return getHolidayWeekStart(await signInToApi('employee'));
}

test('Acceptance check 7: Leave day count', async ({ page }) => {
  const monday = await openLeaveForm(page);

  await selectDates(page, { start: monday, end: shiftDate(monday, 4) });

  await expect(page.getByText('4 days', { exact: true })).toBeVisible();
  await expect(page.getByText("Not counted: Founders' Day")).toBeVisible();
});

test('Acceptance check 8: Balance exceeded', async ({ page }) => {
  const monday = shiftDate(await openLeaveForm(page), 7);
  await chooseOption(page, 'Volunteering · 2');
  await selectDates(page, { start: monday, end: shiftDate(monday, 2) });

  const response = page.waitForResponse(
    (item) => item.url().endsWith('/leave/requests') && item.request().method() === 'POST',
  );
  await pressButton(page, 'Submit');

  expect((await (await response).json()).code).toBe('insufficient_balance');
  await expect(page.getByRole('alert')).toContainText(
    'balance for Volunteering is 2 days. This request needs 3 days.',
  );
});

test('Acceptance check 9: Manager approves leave', async ({ page, openDevice }) => {
  const api = await signInToApi('employee');
  const request = await submitLeave(api);
  const before = await getAnnualBalance(api);
  await api.post('/notifications/read', { ids: null });
  await signIn(page, 'employee');
  await page.goto('/notifications');
  const managerPage = await openDevice();
  await signIn(managerPage, 'manager');
  await managerPage.goto(`/leave/${request.id}`);

  await approveOpenRequest(managerPage);

  await getRow(page, /^Unread, .*Maya Okafor approved your leave/).click();
  const used = Number(before?.used) + 2;
  const pending = Number(before?.pending) - 2;
  await expect(
    page.getByRole('progressbar', { name: `${used} used and ${pending} pending` }),
  ).toBeVisible();
});

test('a one-day request for next month takes four taps from the Dashboard', async ({ page }) => {
  // The second Tuesday of a month is never a holiday of the seed.
  const secondTuesday = page.getByRole('button', { name: /^Tuesday/ }).nth(1);
  await signIn(page, 'coordinator');

  await pressButton(page, 'Apply leave');
  await pressButton(page, 'Next month');
  await secondTuesday.click();
  await pressButton(page, 'Submit');

  await expect(page.getByRole('heading', { name: 'Leave request' })).toBeVisible();
  await expect(page.getByText('Waiting for a decision')).toBeVisible();
});

test('the manager sees the reason and the attachment', async ({ page, openDevice }) => {
  await pressDay(page, await openLeaveForm(page));
  await page.getByRole('textbox', { name: 'Reason' }).fill('Hospital appointment');
  await pressButton(page, 'Add an attachment');
  await uploadFile(
    page,
    'Files, for Attachment',
    await createPdfFile(page.context(), 'Letter.pdf'),
  );
  await pressButton(page, 'Submit');
  await expect(page.getByRole('heading', { name: 'Leave request' })).toBeVisible();

  const managerPage = await openDevice();
  await signIn(managerPage, 'manager');
  await managerPage.goto(page.url());

  await expect(managerPage.getByText('Hospital appointment')).toBeVisible();
  await expect(managerPage.getByRole('button', { name: 'Open Letter.pdf' })).toBeVisible();
});

test('a retry after a lost response charges the days once', async ({ page }) => {
  await pressDay(page, await openLeaveForm(page));
  const restoreRoute = await dropResponse(page, 'POST /leave/requests');
  await pressButton(page, 'Submit');
  await expect(page.getByRole('alert')).toBeVisible();
  await restoreRoute();

  await pressButton(page, 'Submit');

  await expect(page.getByRole('progressbar', { name: '0 used and 1 pending' })).toBeVisible();
});

test('a token that expires with the form open keeps the input', async ({ page, context }) => {
  await signIn(page, 'employee', { isTrusted: true });
  await pressButton(page, 'Apply leave');
  await pressDay(page, await getHolidayWeekStart(await signInToApi('employee')));
  await getTextbox(page, 'Reason').fill('Hospital appointment');
  await pressButton(page, 'Add an attachment');
  await uploadFile(page, 'Files, for Attachment', await createPdfFile(context, 'Letter.pdf'));
  const restoreRoute = await failRoute(page, 'POST /leave/requests', 401, 'token_expired');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await restoreRoute();
  await page.goto('/');
  await submitCredentials(page, getCredentials('employee'));

  await pressButton(page, 'Apply leave');
  await pressButton(page, 'Submit');

  await expect(page.getByRole('heading', { name: 'Leave request' })).toBeVisible();
  await expect(getVisibleText(page, 'Hospital appointment')).toBeVisible();
  await expect(getButton(page, 'Open Letter.pdf')).toBeVisible();
});

test('the employee cancels a pending request', async ({ page }) => {
  const request = await submitLeave(await signInToApi('employee'));
  await signIn(page, 'employee');
  await page.goto(`/leave/${request.id}`);

  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Yes, cancel it');
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Leave');

  await expect(getRow(page, '2 days, Cancelled')).toBeVisible();
});

test('a confirmed withdrawal returns the days', async ({ page, openDevice }) => {
  const api = await signInToApi('employee');
  const balanceBefore = await getAnnualBalance(api);
  const request = await submitLeave(api);
  await decideLeave('manager', request);
  await signIn(page, 'employee');
  await page.goto(`/leave/${request.id}`);
  await pressButton(page, 'Withdraw leave');
  await pressButton(page, 'Ask to withdraw');
  const managerPage = await openDevice();
  await signIn(managerPage, 'manager');
  await openTab(managerPage, 'Inbox');

  await getRow(managerPage, /Withdraw/).click();
  await approveOpenRequest(managerPage);

  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  expect(await getAnnualBalance(api)).toEqual(balanceBefore);
});

test('a colleague sees approved leave only as Away', async ({ page }) => {
  const request = await submitLeave(await signInToApi('employee'), { reason: 'Surgery' });
  await decideLeave('manager', request);
  await signIn(page, 'colleague');
  await openTab(page, 'Leave');
  await pressButton(page, 'Team calendar');

  await chooseOption(page, 'Month');
  await pressDay(page, request.start);

  await expect(page.getByText('Daniel Reyes')).toBeVisible();
  await expect(page.getByText(/· Away$/)).toBeVisible();
  await expect(getRow(page, 'Daniel Reyes')).toHaveCount(0);
});
