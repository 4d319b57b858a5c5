import { issueTemporaryPassword, signOut } from '../support/account';
import { getCredentials } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { failRoute, goOffline } from '../support/network';
import { signIn, submitCode, submitCredentials } from '../support/signIn';
import { test } from '../support/test';

const CREDENTIALS = getCredentials('manager');

test('Sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await captureScreen(page, 'sign-in');

  await submitCredentials(page, { ...CREDENTIALS, password: 'wrong password' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await goOffline(page);
  await submitCredentials(page, CREDENTIALS);
  await page.getByText('No network').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('Sign-in after the session expired', async ({ page }) => {
  await signIn(page, 'manager');
  await failRoute(page, 'GET /me', 401, 'token_expired');
  await page.reload();
  await page.getByText('Your session has expired').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('Code', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, CREDENTIALS);
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482');
  await captureScreen(page, 'code');

  await failRoute(page, 'POST /auth/verify', 410, 'challenge_expired');
  await submitCode(page, { isTrusted: true });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'code-expired');
});

test('Forgot password', async ({ page }) => {
  await signIn(page, 'manager', { isTrusted: true });
  await signOut(page);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  const emailInput = page.getByRole('textbox', { name: 'Work email' });
  await emailInput.fill(getCredentials('employee').email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'forgot-password-untrusted');

  await emailInput.fill(CREDENTIALS.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('New password').fill('harbour');
  await captureScreen(page, 'reset-password');
});

test('Temporary password', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, issueTemporaryPassword('manager'));
  await submitCode(page);
  await page.getByLabel('Temporary password').waitFor();
  await captureScreen(page, 'choose-new-password');
});
