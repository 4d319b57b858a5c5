import { randomUUID } from 'node:crypto';

import { captureLoading, captureScreen, captureWithText } from '../support/captureScreen';
import { submitExpenseClaim } from '../support/flows';
import {
  approveOpenRequest,
  getButton,
  getRow,
  getSheet,
  openTab,
  pressButton,
} from '../support/controls';
import { failRoute, goOffline, hangRoute, waitForCachedText } from '../support/network';
import { signInToApi } from '../support/server';
import { signIn } from '../support/signIn';
import { expect, test } from '../support/test';

const PAGE_SIZE = 20;
const SCREENS = [
  { name: 'start-flow', path: '/forms', route: 'GET /forms' },
  { name: 'history', path: '/history', route: 'GET /flows' },
  { name: 'leave-detail', path: `/leave/${randomUUID()}`, route: 'GET /leave/requests/*' },
  { name: 'team-calendar', path: '/team-calendar', route: 'GET /leave/calendar' },
  { name: 'delegation', path: '/settings/delegation', route: 'GET /delegations' },
  { name: 'trusted-devices', path: '/settings/devices', route: 'GET /devices' },
];

for (const { name, path, route } of SCREENS) {
  test(`${name} while loading, and after an error`, async ({ page }) => {
    await hangRoute(page, route);
    await signIn(page, 'manager');
    await page.goto(path);
    await captureLoading(page, `${name}-loading`);

    await failRoute(page, route);
    await page.reload();
    await captureWithText(page, 'Retry', `${name}-error`);
  });
}

test('leave request that is no longer available', async ({ page }) => {
  await signIn(page, 'manager');
  await page.goto(`/leave/${randomUUID()}`);
  await captureWithText(page, 'No longer available', 'leave-detail-unavailable');
});

test('list that fails to update', async ({ page }) => {
  await signIn(page, 'manager');
  await openTab(page, 'Inbox');
  await waitForCachedText(page, 'Cleaning services renewal');
  await failRoute(page, 'GET /inbox');
  await submitExpenseClaim(await signInToApi('employee'));
  await captureWithText(page, 'Couldn’t update', 'inbox-refresh-error');

  await goOffline(page);
  await captureScreen(page, 'inbox-offline');
});

test('list that loads its next page', async ({ page }) => {
  const api = await signInToApi('employee');
  for (let index = 0; index < PAGE_SIZE; index += 1) await submitExpenseClaim(api);
  await signIn(page, 'manager');
  await openTab(page, 'Inbox');
  await getRow(page, 'Client workshop').first().hover();
  await hangRoute(page, 'GET /inbox');

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeInViewport({
      ratio: 1,
      timeout: 1000,
    });
  }).toPass();
  await captureScreen(page, 'inbox-loading-more');
});

test('decision that fails, and one in progress', async ({ page }) => {
  const confirmButton = getButton(getSheet(page), 'Approve');
  await signIn(page, 'manager');
  await pressButton(page, 'Review');
  await pressButton(page, 'Approve');
  await failRoute(page, 'POST /flows/*/steps/*/act');
  await confirmButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'flow-decision-failed');

  await hangRoute(page, 'POST /flows/*/steps/*/act');
  await confirmButton.click();
  await expect(confirmButton).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'flow-decision-submitting');
});

test('next request after a decision', async ({ page }) => {
  await signIn(page, 'manager');
  await pressButton(page, 'Review');
  await approveOpenRequest(page);
  await captureWithText(page, 'Who else is away', 'decision-toast');
});
