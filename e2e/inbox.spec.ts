import type { Page } from '@playwright/test';

import {
  approveOpenRequest,
  chooseOption,
  getRow,
  openTab,
  pressButton,
  searchFor,
} from './support/controls';
import { decideStep, submitExpenseClaim } from './support/flows';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

async function submitTwoClaims() {
  const api = await signInToApi('employee');
  const firstClaim = await submitExpenseClaim(api, { purpose: 'Ferry to Oban' });
  const secondClaim = await submitExpenseClaim(api, { purpose: 'Ferry to Mull' });
  return { api, firstClaim, secondClaim };
}

async function openFerryClaims(page: Page) {
  await signIn(page, 'manager');
  await openTab(page, 'Inbox');
  await searchFor(page, 'ferry');
  await expect(getRow(page, /, #\d+,/)).toHaveCount(2);
}

test('a decision from the Dashboard takes three taps', async ({ page }) => {
  await signIn(page, 'manager');

  await pressButton(page, 'Review');
  await approveOpenRequest(page);

  await expect(page.getByText(/^Approved: Expense claim #\d+$/)).toBeVisible();
});

test('a new request appears in the open Inbox', async ({ page }) => {
  await signIn(page, 'manager');
  await openTab(page, 'Inbox');
  await chooseOption(page, 'Flows');

  await submitExpenseClaim(await signInToApi('employee'), { purpose: 'Ferry to Oban' });

  await expect(getRow(page, 'Ferry to Oban')).toBeVisible();
});

test('the next item opens after a decision, and the Inbox after the last', async ({ page }) => {
  await submitTwoClaims();
  await openFerryClaims(page);
  await getRow(page, 'Ferry to Oban').click();

  await approveOpenRequest(page);
  await expect(page.getByText('Ferry to Mull').filter({ visible: true })).toBeVisible();
  await approveOpenRequest(page);

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('bulk approval reports each result, "Already decided" included', async ({ page }) => {
  const { api, firstClaim, secondClaim } = await submitTwoClaims();
  await openFerryClaims(page);
  await pressButton(page, 'Select several');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve 2');
  await decideStep('manager', firstClaim);

  await pressButton(page, 'Confirm approval');

  await expect(page.getByRole('listitem')).toHaveText([
    /Ferry to Oban.*Already decided/,
    /Ferry to Mull.*Approved/,
  ]);
  expect((await api.get(`/flows/${secondClaim.id}`)).data.stepStatuses).toEqual([
    'approved',
    'pending',
  ]);
});

test('bulk approval of flows and leave empties the Inbox', async ({ page }) => {
  await signIn(page, 'manager');
  await openTab(page, 'Inbox');
  await expect(getRow(page, /^Annual leave,/).first()).toBeVisible();
  await pressButton(page, 'Select several');
  await pressButton(page, 'Select all');

  await page.getByRole('button', { name: /^Approve \d+$/ }).click();
  await pressButton(page, 'Confirm approval');
  await pressButton(page, 'Done');

  await expect(page.getByText('No pending items')).toBeVisible();
});
