import { openSettingsRow } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { submitExpenseClaim } from '../support/flows';
import { failRoute, hangRoute, stubRoute } from '../support/network';
import { signInToApi } from '../support/server';
import { signIn } from '../support/signIn';
import { test } from '../support/test';

test.beforeEach(({ page }) => signIn(page, 'manager', { isTrusted: true }));

test('Settings', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Sign out?').waitFor();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'English' }).waitFor();
  await captureScreen(page, 'settings-language');
});

test('Trusted devices', async ({ page }) => {
  await signInToApi('manager');
  await openSettingsRow(page, 'Trusted devices');
  await page.getByText('Pixel 9').waitFor();
  await captureScreen(page, 'trusted-devices');

  await page.getByRole('button', { name: 'Revoke Pixel 9' }).click();
  await page.getByText('Revoke Pixel 9?').waitFor();
  await captureScreen(page, 'trusted-devices-revoke');
});

test('Change password', async ({ page }) => {
  await openSettingsRow(page, 'Change password');
  await page.getByLabel('Current password').fill('current password');
  await page.getByLabel('New password').fill('quiet harbour');
  await captureScreen(page, 'change-password');
});

test('Notifications', async ({ page }) => {
  await submitExpenseClaim(await signInToApi('employee'));
  await page.goto('/notifications');
  await page.getByRole('button', { name: 'Mark all read' }).waitFor();
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await captureScreen(page, 'notifications');
});

test('Notifications without content', async ({ page }) => {
  await stubRoute(page, 'GET /notifications/unread-count', { count: 0 });
  await hangRoute(page, 'GET /notifications');
  await page.goto('/notifications');
  await page.getByRole('heading', { name: 'Notifications' }).waitFor();
  await captureScreen(page, 'notifications-loading');

  await failRoute(page, 'GET /notifications');
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'notifications-error');

  await stubRoute(page, 'GET /notifications', { items: [], nextCursor: null });
  await page.reload();
  await page.getByText('You’re all caught up').waitFor();
  await captureScreen(page, 'notifications-empty');
});

test('Alert permission', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('dev.alertPermission', 'undetermined'));
  await page.reload();
  await page.getByRole('button', { name: 'Turn on alerts' }).waitFor();
  await captureScreen(page, 'alert-permission');
});

test('App lock', async ({ page }) => {
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.reload();
  await page.getByText('Countersign is locked').waitFor();
  await captureScreen(page, 'app-lock');
});

test('Render error', async ({ page }) => {
  await stubRoute(page, 'GET /dashboard', {});
  await page.reload();
  await page.getByRole('button', { name: 'Reopen Countersign' }).waitFor();
  await captureScreen(page, 'render-error');
});
