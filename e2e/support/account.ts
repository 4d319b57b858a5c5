import type { Page } from '@playwright/test';

import { ACCOUNTS, type AccountKey, type Credentials } from './accounts';
import { runCli } from './server';

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name, exact: true }).click();
}

export async function signOut(page: Page): Promise<void> {
  await openSettingsRow(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('heading', { name: 'Sign in to Countersign' }).waitFor();
}

/** Returns every key and value that the app has stored on the device. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

export function issueTemporaryPassword(account: AccountKey): Credentials {
  const { email } = ACCOUNTS[account];
  const output = runCli('reset-password', email);
  return { email, password: output.match(/Temporary password: (\S+)/)![1] };
}
