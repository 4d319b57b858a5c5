import type { Page } from '@playwright/test';

import { submitExpenseClaim } from './support/flows';
import { goOffline, goOnline, waitForCachedText } from './support/network';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

const PURPOSE = 'Night train to Inverness';

async function openAssignedFlow(page: Page) {
  await submitExpenseClaim(await signInToApi('employee'), { purpose: PURPOSE });
  await signIn(page, 'manager');
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('button', { name: PURPOSE }).click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
}

test('Acceptance check 10: Offline action', async ({ page, context }) => {
  await openAssignedFlow(page);

  await context.setOffline(true);

  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('an action is enabled again once the server is reachable', async ({ page }) => {
  await openAssignedFlow(page);
  await goOffline(page);

  await goOnline(page);

  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('an opened list and detail survive an offline cold start', async ({ page }) => {
  await openAssignedFlow(page);
  await waitForCachedText(page, 'Train, return');
  await goOffline(page);

  await page.goto('/inbox');
  await page.getByRole('button', { name: PURPOSE }).click();

  await expect(page.getByText('Train, return')).toBeVisible();
  await expect(page.getByText(/^Offline · last updated/).last()).toBeVisible();
});

test('a screen that was never opened loads once the server is reachable', async ({ page }) => {
  await signIn(page, 'employee');
  await goOffline(page);
  await page.getByRole('button', { name: 'Start flow' }).click();
  await expect(page.getByText('Not available offline').last()).toBeVisible();

  await goOnline(page);

  await expect(page.getByRole('button', { name: /^Expense claim/ })).toBeVisible();
});

test('a corrupt cache is replaced from the server', async ({ page }) => {
  await signIn(page, 'employee');
  await page.addInitScript(() => localStorage.setItem('cache/queries', '{"timestamp":17'));

  await page.reload();

  await expect(page.getByText('Awaiting my action')).toBeVisible();
});

test('the app works while storage is full', async ({ page }) => {
  await signIn(page, 'employee');
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });

  await page.goto('/forms');

  await expect(page.getByRole('button', { name: /^Expense claim/ })).toBeVisible();
});
