import type { Page } from '@playwright/test';

import { ACCOUNTS } from '../support/accounts';
import { captureSheet, captureWithText } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { submitExpenseClaim } from '../support/flows';
import { getRow, openTab, pressButton } from '../support/controls';
import { signInToApi } from '../support/server';
import { signIn } from '../support/signIn';
import { test } from '../support/test';

const LONG_TEXTS = {
  [ACCOUNTS.manager.name]: 'Maya Oluwafunmilayo Okafor-Featherstonehaugh',
  [ACCOUNTS.manager.email]: 'maya.okafor-featherstonehaugh@consulting.alder.example',
  [ACCOUNTS.employee.name]: 'Daniel Alejandro Reyes de la Fuente y Santamaría',
  [ACCOUNTS.colleague.name]: 'Sofia Wolfeschlegelsteinhausenbergerdorff',
  'Expense claim': 'International travel and subsistence expense claim',
  'Annual leave': 'Annual leave and long-service entitlement',
};
const LARGE_CLAIM = { expenses: [{ item: 'Venue', amount: '98765432109.50' }] };

/** Replaces each key of LONG_TEXTS in the API's responses with its value. */
async function lengthenNames(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, async (route) => {
    const response = await route.fetch();
    let body = await response.text();
    for (const [text, longText] of Object.entries(LONG_TEXTS)) {
      body = body.replaceAll(`"${text}"`, `"${longText}"`);
    }
    await route.fulfill({ response, body });
  });
}

test.beforeEach(async ({ page }) => {
  await lengthenNames(page);
  await signIn(page, 'manager');
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('flows', async ({ page }) => {
  const claim = await submitExpenseClaim(await signInToApi('employee'), LARGE_CLAIM);
  await captureWithText(page, 'In progress', 'long-dashboard');
  await openTab(page, 'Inbox');
  await captureWithText(page, 'Santamaría', 'long-inbox');
  await page.goto('/notifications');
  await captureWithText(page, 'Santamaría', 'long-notifications');
  await page.goto(`/flows/${claim.id}`);
  await captureWithText(page, 'Santamaría', 'long-flow');
  await pressButton(page, 'Decline');
  await captureSheet(page, 'long-flow-decline');
});

test('leave', async ({ page }) => {
  await openTab(page, 'Leave');
  await captureWithText(page, 'long-service', 'long-leave-home');
  await pressButton(page, 'Apply for leave');
  await captureWithText(page, 'No dates yet', 'long-apply-leave');
  await page.goto('/team');
  await captureWithText(page, 'Santamaría', 'long-management');
  await getRow(page, /long-service.*Sofia/).click();
  await captureWithText(page, 'Who else is away', 'long-leave-detail');
});

test('settings', async ({ page }) => {
  await openTab(page, 'Settings');
  await captureWithText(page, 'Preferences', 'long-settings');
});
