import { expect, type Page } from '@playwright/test';

import { SIGN_IN_CODE, type Credentials } from './accounts';
import { pressButton } from './controls';
import { API_URL } from './environment';
import { runCli } from './server';
import { submitCredentials } from './signIn';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
export const CHOSEN_PASSWORD = 'harbour-lantern-58';

export async function openWorkspacePage(page: Page, path: string): Promise<void> {
  await page.goto(`${API_URL}/admin${path}`);
}

export async function clickLink(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('link', { name, exact: true }).first().click();
}

/** Creates an organization with the command line, and returns its administrator's temporary login. */
export function createOrganization(): Credentials {
  const email = 'hr@birch.example';
  const output = runCli(
    'create-organization',
    '--name=Birch & Daughters',
    '--time-zone=Europe/London',
    '--admin-name=Ines Duarte',
    `--admin-email=${email}`,
  );
  return { email, password: findTemporaryPassword(output) };
}

export function findTemporaryPassword(text: string): string {
  const password = /Temporary password: (\S+)/.exec(text)?.[1];
  if (!password) throw new Error(`No temporary password in: ${text}`);
  return password;
}

export async function signInToWorkspace(page: Page, credentials: Credentials): Promise<void> {
  await openWorkspacePage(page, '/');
  await submitCredentials(page, credentials);
  await page.getByLabel('Code', { exact: true }).fill(SIGN_IN_CODE);
  await pressButton(page, 'Verify');
}

export async function replaceTemporaryPassword(page: Page, password: string): Promise<void> {
  await page.getByLabel('Temporary password').fill(password);
  await page.getByLabel('New password', { exact: true }).fill(CHOSEN_PASSWORD);
  await page.getByLabel('Repeat new password').fill(CHOSEN_PASSWORD);
  await pressButton(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

export async function previewImport(page: Page, name: string, content: string): Promise<void> {
  await page
    .getByLabel('File', { exact: true })
    .setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  await pressButton(page, 'Preview import');
}
