import {
  captureLoading,
  captureScreen,
  captureSheet,
  captureWithText,
} from '../support/captureScreen';
import { chooseOption, getRow, openTab, pressButton, searchFor } from '../support/controls';
import { decideStep, submitExpenseClaim } from '../support/flows';
import { failRoute, goOffline, hangRoute, stubRoute } from '../support/network';
import { signInToApi } from '../support/server';
import { signIn } from '../support/signIn';
import { expect, test } from '../support/test';

const EMPTY_PAGE = { items: [], nextCursor: null };
const LONG_CLAIM = {
  purpose:
    'Three-day accessibility workshop with the regional purchasing consortium, Llanfairpwllgwyngyll',
  expenses: [{ item: 'Venue', amount: '128450990.50' }],
};

test('dashboard', async ({ page }) => {
  await submitExpenseClaim(await signInToApi('manager'));
  await signIn(page, 'manager');
  await captureWithText(page, 'In progress', 'dashboard');
  await goOffline(page);
  await captureScreen(page, 'dashboard-offline');
});

test('dashboard without data', async ({ page }) => {
  const restoreFailingRoute = await failRoute(page, 'GET /dashboard');
  await signIn(page, 'admin');
  await captureWithText(page, 'This didn’t load', 'dashboard-error');
  await restoreFailingRoute();
  const restoreHangingRoute = await hangRoute(page, 'GET /dashboard');
  await page.reload();
  await captureLoading(page, 'dashboard-loading');
  await restoreHangingRoute();
  await page.reload();
  await captureWithText(page, 'Nothing in progress', 'dashboard-empty');
});

test('inbox', async ({ page }) => {
  const claim = await submitExpenseClaim(await signInToApi('employee'), LONG_CLAIM);
  await signIn(page, 'manager');
  await openTab(page, 'Inbox');
  await captureWithText(page, /^#\d+/, 'inbox');
  await searchFor(page, 'consortium');
  await expect(getRow(page, /, #\d+,/)).toHaveCount(1);
  await captureScreen(page, 'inbox-long-text');
  await searchFor(page, 'zeppelin');
  await captureWithText(page, 'Nothing matches', 'inbox-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Select several');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'inbox-selection');
  await page.getByRole('button', { name: /^Approve \d+$/ }).click();
  await captureSheet(page, 'inbox-bulk-confirmation');
  await decideStep('manager', claim);
  await pressButton(page, 'Confirm approval');
  await captureWithText(page, 'Already decided', 'inbox-bulk-results');
});

test('inbox without data', async ({ page }) => {
  const restoreRoute = await hangRoute(page, 'GET /inbox');
  await signIn(page, 'employee');
  await openTab(page, 'Inbox');
  await captureLoading(page, 'inbox-loading');
  await restoreRoute();
  await page.reload();
  await captureWithText(page, 'No pending items', 'inbox-empty');
});

test('start flow', async ({ page }) => {
  const restoreRoute = await stubRoute(page, 'GET /forms', []);
  await signIn(page, 'employee');
  await pressButton(page, 'Start flow');
  await captureWithText(page, 'No forms available', 'start-flow-empty');
  await restoreRoute();
  await pressButton(page, 'Check again');
  await captureWithText(page, 'Training request', 'start-flow');
  await searchFor(page, 'zeppelin');
  await captureWithText(page, 'Nothing matches', 'start-flow-no-results');
});

test('my flows', async ({ page }) => {
  await signIn(page, 'employee');
  await openTab(page, 'My flows');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'my-flows-pending');
  await chooseOption(page, 'Rejected');
  await captureWithText(page, 'Cancelled', 'my-flows-rejected');
  await chooseOption(page, 'Draft');
  await captureWithText(page, /^Edited/, 'my-flows-drafts');
  await page.getByRole('button', { name: 'Delete draft:' }).first().click();
  await captureSheet(page, 'my-flows-delete-draft');
  await pressButton(page, 'Cancel');
  await chooseOption(page, 'Completed');
  await pressButton(page, 'Filter by form');
  await captureSheet(page, 'my-flows-form-filter');
  await chooseOption(page, 'Expense claim');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, /^You ·/, 'my-flows-filtered');
  await goOffline(page);
  await chooseOption(page, 'Rejected');
  await captureWithText(page, 'Not available offline', 'my-flows-offline-uncached');
});

test('history', async ({ page }) => {
  await signIn(page, 'manager');
  await pressButton(page, 'History');
  await expect(getRow(page, /, Completed$/).first()).toBeVisible();
  await captureScreen(page, 'history');
  await pressButton(page, 'Filter by date: Any date');
  await pressButton(page, 'Previous month');
  await page.getByRole('button', { name: /day 9 / }).click();
  await page.getByRole('button', { name: /day 18 / }).click();
  await captureSheet(page, 'history-date-filter');
});

test('management', async ({ page }) => {
  await signIn(page, 'manager');
  await pressButton(page, 'My team');
  await captureWithText(page, /with you/, 'management-pending');
  await chooseOption(page, 'Completed');
  await captureWithText(page, 'Approved', 'management-completed');
});

test('empty lists', async ({ page }) => {
  await stubRoute(page, 'GET /flows', EMPTY_PAGE);
  await stubRoute(page, 'GET /leave/requests', EMPTY_PAGE);
  await signIn(page, 'manager');
  await page.goto('/my-flows');
  await captureWithText(page, 'No pending items', 'my-flows-empty');
  await page.goto('/history');
  await captureWithText(page, 'No finished flows yet', 'history-empty');
  await page.goto('/team');
  await captureWithText(page, 'No pending items', 'management-empty');
});
