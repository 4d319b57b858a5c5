import { getCredentials } from './support/accounts';
import { completeExpenseClaim, submitExpenseClaim } from './support/flows';
import { signInToApi } from './support/server';
import { signIn, submitCode, submitCredentials } from './support/signIn';
import { expect, test } from './support/test';

test('the bell and the Inbox tab count a new request without a refresh', async ({ page }) => {
  const managerApi = await signInToApi('manager');
  await managerApi.post('/notifications/read', { ids: null });
  const waitingCount = (await managerApi.get('/inbox')).data.items.length;
  await signIn(page, 'manager');
  await expect(page.getByRole('tab', { name: `Inbox, ${waitingCount} waiting` })).toBeVisible();

  await submitExpenseClaim(await signInToApi('employee'));

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expect(page.getByRole('tab', { name: `Inbox, ${waitingCount + 1} waiting` })).toBeVisible();
});

test('a new request raises a local alert without form values', async ({ page }) => {
  await signIn(page, 'manager');
  const alert = page.waitForEvent('console', (message) => message.text().startsWith('Local alert'));

  const flow = await submitExpenseClaim(await signInToApi('employee'));

  expect((await alert).text()).toBe(
    `Local alert: Expense claim #${flow.number}: Daniel Reyes asked for your approval (countersign://flows/${flow.id})`,
  );
});

test('a notification opens its flow and becomes read', async ({ page }) => {
  const flow = await completeExpenseClaim(await submitExpenseClaim(await signInToApi('employee')));
  await signIn(page, 'employee');
  await page.getByRole('button', { name: /^Notifications/ }).click();

  await page.getByRole('button', { name: `Unread, Expense claim #${flow.number}` }).click();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: new RegExp(`^Expense claim #${flow.number}, Approved`) }),
  ).toBeVisible();
});

test('Mark all read clears the bell on the other device too', async ({ page, openDevice }) => {
  await submitExpenseClaim(await signInToApi('employee'));
  const otherDevice = await openDevice();
  await signIn(otherDevice, 'manager');
  await expect(otherDevice.getByRole('button', { name: /^Notifications, / })).toBeVisible();
  await signIn(page, 'manager');

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
  await expect(otherDevice.getByRole('button', { name: /^Notifications$/ })).toBeVisible();
});

test('the list works after the alert permission is denied', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev.alertPermission', 'denied'));
  await page.goto('/');
  await submitCredentials(page, getCredentials('manager'));
  await submitCode(page);
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  await page.getByRole('button', { name: /^Notifications/ }).click();

  const flow = await submitExpenseClaim(await signInToApi('employee'));

  await expect(page.getByText(`Expense claim #${flow.number}`)).toBeVisible();
});

test('notification mail can be turned off', async ({ page }) => {
  const api = await signInToApi('employee');
  await signIn(page, 'employee');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Email what I miss' }).click();

  await expect.poll(async () => (await api.get('/me')).data.mailNotificationsEnabled).toBe(false);
});
