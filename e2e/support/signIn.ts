import { expect, type Page } from '@playwright/test';

import { getCredentials, SIGN_IN_CODE, type AccountKey, type Credentials } from './accounts';

export async function submitCredentials(page: Page, credentials: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'Work email' }).fill(credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function submitCode(page: Page, { isTrusted = false } = {}): Promise<void> {
  if (isTrusted) await page.getByRole('checkbox', { name: 'Trust this device' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(SIGN_IN_CODE);
  await page.getByRole('button', { name: 'Verify' }).click();
}

/** Signs in through the screens, and waits for the Dashboard. */
export async function signIn(
  page: Page,
  account: AccountKey,
  { isTrusted = false } = {},
): Promise<void> {
  await page.goto('/');
  await submitCredentials(page, getCredentials(account));
  await submitCode(page, { isTrusted });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
