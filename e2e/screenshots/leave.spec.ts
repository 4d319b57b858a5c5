import { captureScreen } from '../support/captureScreen';
import { chooseOption, getRow, openTab, pressButton } from '../support/controls';
import {
  decideLeave,
  getHolidayWeekStart,
  pressDay,
  selectDates,
  shiftDate,
  submitLeave,
} from '../support/leave';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { signInToApi } from '../support/server';
import { signIn } from '../support/signIn';
import { expect, test } from '../support/test';

test('Leave home', async ({ page }) => {
  await signIn(page, 'employee');
  await openTab(page, 'Leave');
  await expect(getRow(page, 'Annual leave').first()).toBeVisible();
  await captureScreen(page, 'leave-home');
});

test('Leave home without history', async ({ page }) => {
  await signIn(page, 'coordinator');
  await openTab(page, 'Leave');
  await expect(page.getByText('No leave history yet')).toBeVisible();
  await captureScreen(page, 'leave-home-empty');
});

test('Leave home while loading, and after an error', async ({ page }) => {
  await signIn(page, 'employee');
  await hangRoute(page, 'GET /leave/*');
  await openTab(page, 'Leave');
  await captureScreen(page, 'leave-home-loading');

  await failRoute(page, 'GET /leave/*');
  await page.reload();
  await expect(page.getByText('Your balances didn’t load.')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'leave-home-error');
});

test('Apply leave', async ({ page }) => {
  const monday = await getHolidayWeekStart(await signInToApi('employee'));
  await signIn(page, 'employee');
  await pressButton(page, 'Apply leave');
  await expect(page.getByText('No dates yet')).toBeVisible();
  await captureScreen(page, 'apply-leave-empty');

  await selectDates(page, { start: shiftDate(monday, 1), end: shiftDate(monday, 7) });
  await page.getByRole('textbox', { name: 'Reason' }).fill('Summer with family');
  await expect(page.getByText('4 days', { exact: true })).toBeVisible();
  await captureScreen(page, 'apply-leave');

  await chooseOption(page, 'Volunteering');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'apply-leave-refused');

  await pressButton(page, 'Back');
  await expect(page.getByText('Discard this request?')).toBeVisible();
  await captureScreen(page, 'apply-leave-discard');
});

test('Apply leave as an approver', async ({ page }) => {
  await signIn(page, 'manager');
  await pressButton(page, 'Apply leave');
  await pressDay(page, await getHolidayWeekStart(await signInToApi('manager')));
  await pressButton(page, 'Add an attachment');
  await page.getByRole('button', { name: 'Delegate' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'apply-leave-delegate');

  await goOffline(page);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'apply-leave-offline');
});

test('Leave detail for the manager', async ({ page }) => {
  await signIn(page, 'manager');
  await openTab(page, 'Inbox');
  await getRow(page, /Annual leave.*Sofia Lind/).click();
  await expect(page.getByRole('heading', { name: 'Who else is away' })).toBeVisible();
  await captureScreen(page, 'leave-detail-decision');
});

test('Leave detail for the employee', async ({ page }) => {
  const request = await submitLeave(await signInToApi('employee'), { reason: 'Moving flat' });
  await decideLeave('manager', request, {
    action: 'decline',
    comment: 'We present to Harlow that week. Any other week works.',
  });
  await signIn(page, 'employee');
  await openTab(page, 'Leave');
  await getRow(page, 'Declined').first().click();
  await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
  await captureScreen(page, 'leave-detail-declined');

  await pressButton(page, 'Back');
  await getRow(page, /Annual leave.*Pending/).click();
  await expect(page.getByRole('heading', { name: 'Who else is away' })).toBeVisible();
  await captureScreen(page, 'leave-detail-pending');

  await pressButton(page, 'Cancel request');
  await captureScreen(page, 'leave-detail-cancel');
});

test('Withdrawal', async ({ page, openDevice }) => {
  const request = await submitLeave(await signInToApi('employee'), {
    reason: 'Lisbon with friends',
  });
  await decideLeave('manager', request, { action: 'approve', comment: 'Have a good trip.' });
  await signIn(page, 'employee');
  await page.goto(`/leave/${request.id}`);
  await pressButton(page, 'Withdraw leave');
  await page.getByRole('textbox').fill('The flights were cancelled.');
  await captureScreen(page, 'leave-withdraw');
  await pressButton(page, 'Ask to withdraw');
  await expect(page.getByRole('button', { name: 'Keep this leave' })).toBeVisible();

  const managerPage = await openDevice();
  await signIn(managerPage, 'manager');
  await managerPage.goto(`/leave/${request.id}`);
  await expect(managerPage.getByRole('heading', { name: 'Withdrawal request' })).toBeVisible();
  await captureScreen(managerPage, 'leave-detail-withdrawal');
});

test('Team calendar', async ({ page }) => {
  await signIn(page, 'manager');
  await page.goto('/team-calendar');
  await expect(getRow(page, 'Tuan Nguyen')).toBeVisible();
  await captureScreen(page, 'team-calendar-week');

  await chooseOption(page, 'Month');
  await expect(page.getByRole('button', { name: /\d away/ }).first()).toBeVisible();
  await captureScreen(page, 'team-calendar-month');
});

test('Team calendar with nobody away', async ({ page }) => {
  await signIn(page, 'coordinator');
  await page.goto('/team-calendar');
  await expect(page.getByText('Nobody is away')).toBeVisible();
  await captureScreen(page, 'team-calendar-empty');
});

test('Delegation', async ({ page }) => {
  await signIn(page, 'manager');
  await page.goto('/settings/delegation');
  await expect(page.getByRole('heading', { name: 'Your delegates' })).toBeVisible();
  await captureScreen(page, 'delegation');

  await page.getByRole('button', { name: 'End delegation to' }).click();
  await captureScreen(page, 'delegation-end');
});

test('Delegation without any', async ({ page }) => {
  const monday = await getHolidayWeekStart(await signInToApi('employee'));
  await signIn(page, 'employee');
  await page.goto('/settings/delegation');
  await selectDates(page, { start: monday, end: shiftDate(monday, 4) });
  await captureScreen(page, 'delegation-new');
});
