import type { Page } from '@playwright/test';

import { openSettingsRow, readDeviceStorage, signOut } from './support/account';
import { ACCOUNTS, getCredentials } from './support/accounts';
import { submitExpenseClaim } from './support/flows';
import { goOffline, goOnline, hangRoute, waitForCachedText } from './support/network';
import { signInToApi } from './support/server';
import { signIn, submitCode, submitCredentials } from './support/signIn';
import { expect, test } from './support/test';

const PRIVATE_TEXT = 'Dentist in Harrogate';

/** Signs in as the employee, and waits until a flow titled PRIVATE_TEXT is in the stored cache. */
async function signInWithCachedFlow(page: Page) {
  await submitExpenseClaim(await signInToApi('employee'), { purpose: PRIVATE_TEXT });
  await signIn(page, 'employee', { isTrusted: true });
  await waitForCachedText(page, PRIVATE_TEXT);
}

/** Revokes the device that was seen last, other than the one of `page`. */
async function revokeOtherDevice(page: Page) {
  await openSettingsRow(page, 'Trusted devices');
  await page
    .getByRole('button', { name: /^Revoke (?!this device)/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText('was revoked')).toBeVisible();
}

async function startDraft(page: Page) {
  await page.getByRole('button', { name: 'Start flow' }).click();
  await page.getByRole('button', { name: /^Expense claim/ }).click();
  await page.getByRole('textbox', { name: 'Purpose' }).fill(PRIVATE_TEXT);
  await expect.poll(() => readDeviceStorage(page)).toContain(PRIVATE_TEXT);
}

test('Acceptance check 11: Revoke a device', async ({ page, openDevice }) => {
  const secondDevice = await openDevice();
  // Without a socket, only a refresh can tell the second device.
  await secondDevice.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await signIn(secondDevice, 'employee', { isTrusted: true });
  await signIn(page, 'employee', { isTrusted: true });

  await revokeOtherDevice(page);
  await secondDevice.reload();

  await expect(secondDevice.getByText('This device was removed from your account')).toBeVisible();
  await expect(secondDevice.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a revoked device deletes its data at once', async ({ page, openDevice }) => {
  const lostDevice = await openDevice();
  await signInWithCachedFlow(lostDevice);
  await signIn(page, 'employee');

  await revokeOtherDevice(page);

  await expect(lostDevice.getByText('This device was removed from your account')).toBeVisible();
  await expect.poll(() => readDeviceStorage(lostDevice)).not.toContain(PRIVATE_TEXT);
  expect(await readDeviceStorage(lostDevice)).not.toContain(ACCOUNTS.employee.email);
});

test('the next user of the phone sees nothing of the previous one', async ({ page }) => {
  await signInWithCachedFlow(page);
  await signOut(page);
  await hangRoute(page, 'GET /dashboard');

  await submitCredentials(page, getCredentials('colleague'));
  await submitCode(page);

  await expect(page.getByRole('heading', { name: ACCOUNTS.colleague.name })).toBeVisible();
  await expect(page.getByText(PRIVATE_TEXT)).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toContain(PRIVATE_TEXT);
});

test('a sign-out warns about an unsynced draft, then deletes it', async ({ page }) => {
  await signIn(page, 'employee');
  await startDraft(page);
  await goOffline(page);
  await page.goto('/');

  await openSettingsRow(page, 'Sign out');
  await expect(page.getByText('1 draft has changes that are only on this phone')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => readDeviceStorage(page)).not.toContain(PRIVATE_TEXT);
});

test('an offline sign-out ends the session once the server is reachable', async ({ page }) => {
  await signIn(page, 'employee');
  const api = await signInToApi('employee');
  const countDevices = async () => (await api.get('/devices')).data.length;
  const deviceCount = await countDevices();
  await goOffline(page);
  await signOut(page);

  await goOnline(page);

  await expect.poll(countDevices).toBe(deviceCount - 1);
});
