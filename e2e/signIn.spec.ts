import { signOut } from './support/account';
import { ACCOUNTS, getCredentials, SIGN_IN_CODE } from './support/accounts';
import { submitExpenseClaim } from './support/flows';
import { goOffline } from './support/network';
import { listMail, signInToApi } from './support/server';
import { signIn, submitCode, submitCredentials } from './support/signIn';
import { expect, test } from './support/test';

const CREDENTIALS = getCredentials('employee');

test.beforeEach(({ page }) => page.goto('/'));

test('Acceptance check 1: Paste the sign-in code', async ({ page }) => {
  await submitCredentials(page, CREDENTIALS);
  await page.evaluate((code) => navigator.clipboard.writeText(code), SIGN_IN_CODE);

  await page.getByRole('textbox', { name: '6-digit code' }).press('ControlOrMeta+V');

  await expect(page.getByTestId('code-box')).toHaveText([...SIGN_IN_CODE]);
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByText('Awaiting my action')).toBeVisible();
});

test('Paste code takes the code out of the copied mail', async ({ page }) => {
  await submitCredentials(page, CREDENTIALS);
  await expect.poll(listMail).toMatchObject([{ to: expect.stringContaining(CREDENTIALS.email) }]);
  const [mail] = await listMail();
  await page.evaluate((text) => navigator.clipboard.writeText(text), mail.text);

  await page.getByRole('button', { name: 'Paste code' }).click();

  await expect(page.getByTestId('code-box')).toHaveText([...SIGN_IN_CODE]);
});

test('a wrong password is explained', async ({ page }) => {
  await submitCredentials(page, { ...CREDENTIALS, password: 'wrong password 1' });

  await expect(page.getByRole('alert')).toHaveText('That email and password don’t match.');
});

test('a disabled account is explained', async ({ page }) => {
  await submitCredentials(page, getCredentials('disabled'));

  await expect(page.getByRole('alert')).toContainText('This account is disabled');
});

test('sign-in without a network is explained', async ({ page }) => {
  await goOffline(page);

  await submitCredentials(page, CREDENTIALS);

  await expect(page.getByRole('alert')).toContainText('No network');
});

test('five wrong codes end the challenge', async ({ page }) => {
  await submitCredentials(page, CREDENTIALS);
  await page.getByRole('textbox', { name: '6-digit code' }).fill('000000');

  for (const expectedText of ['left: 4', 'left: 3', 'left: 2', 'left: 1', 'Too many wrong codes']) {
    await page.getByRole('button', { name: 'Verify' }).click();
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }

  await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();
});

test('a trusted device needs no code after a sign-out', async ({ page }) => {
  await signIn(page, 'employee', { isTrusted: true });
  await signOut(page);

  await submitCredentials(page, CREDENTIALS);

  await expect(page.getByRole('heading', { name: ACCOUNTS.employee.name })).toBeVisible();
});

test('an untrusted device needs a code again after a sign-out', async ({ page }) => {
  await signIn(page, 'employee');
  await signOut(page);

  await submitCredentials(page, CREDENTIALS);

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('a link that is opened while signed out continues after sign-in', async ({ page }) => {
  const flow = await submitExpenseClaim(await signInToApi('employee'));
  await page.goto(`/flows/${flow.id}`);

  await submitCredentials(page, getCredentials('manager'));
  await submitCode(page);

  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
});
