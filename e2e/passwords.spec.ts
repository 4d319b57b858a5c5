import type { Page } from '@playwright/test';

import { issueTemporaryPassword, openSettingsRow, signOut } from './support/account';
import { ACCOUNTS, PASSWORD, SIGN_IN_CODE } from './support/accounts';
import { signIn, submitCode, submitCredentials } from './support/signIn';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'quiet-harbour-58';
const { email, name } = ACCOUNTS.employee;

async function saveNewPassword(page: Page) {
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

async function changePassword(page: Page, currentPassword: string) {
  await openSettingsRow(page, 'Change password');
  await page.getByLabel('Current password').fill(currentPassword);
  await saveNewPassword(page);
}

async function requestResetCode(page: Page) {
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('a changed password signs in', async ({ page }) => {
  await signIn(page, 'employee', { isTrusted: true });

  await changePassword(page, PASSWORD);
  await signOut(page);
  await submitCredentials(page, { email, password: NEW_PASSWORD });

  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test('a change needs the current password', async ({ page }) => {
  await signIn(page, 'employee');

  await changePassword(page, 'wrong password 1');

  await expect(page.getByRole('alert')).toHaveText('That isn’t your current password.');
});

test('a change signs out the other devices', async ({ page, openDevice }) => {
  const otherDevice = await openDevice();
  await signIn(otherDevice, 'employee');
  await signIn(page, 'employee');

  await changePassword(page, PASSWORD);

  await expect(otherDevice.getByText('Your session has ended')).toBeVisible();
});

test('a forgotten password is reset on a trusted device', async ({ page }) => {
  await signIn(page, 'employee', { isTrusted: true });
  await signOut(page);

  await requestResetCode(page);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(SIGN_IN_CODE);
  await saveNewPassword(page);

  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test('a forgotten password leads to the administrator on any other device', async ({ page }) => {
  await page.goto('/');

  await requestResetCode(page);

  await expect(page.getByRole('alert')).toContainText('ask your administrator');
});

test('a temporary password is replaced before the app opens', async ({ page }) => {
  const credentials = issueTemporaryPassword('employee');
  await page.goto('/');
  await submitCredentials(page, credentials);
  await submitCode(page);

  await page.getByLabel('Temporary password').fill(credentials.password);
  await saveNewPassword(page);

  await expect(page.getByText('Awaiting my action')).toBeVisible();
});
