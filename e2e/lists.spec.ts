import type { AxiosInstance } from 'axios';

import { chooseOption, getRow, openTab, pressButton, searchFor } from './support/controls';
import { completeExpenseClaim, decideStep, submitExpenseClaim, submitFlow } from './support/flows';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

const ANY_FLOW_ROW = /, #\d+,/;

function submitTrainingRequest(api: AxiosInstance) {
  const values = { course: 'Negotiation basics', startDate: '2040-05-07', fee: '480' };
  return submitFlow(api, { formName: 'Training request', values });
}

test('Acceptance check 12: Filter by form', async ({ page }) => {
  const api = await signInToApi('employee');
  await submitExpenseClaim(api, { purpose: 'Taxi to the airport' });
  await submitTrainingRequest(api);
  await signIn(page, 'employee');
  await openTab(page, 'My flows');
  await expect(getRow(page, 'Negotiation basics')).toBeVisible();

  await pressButton(page, 'Filter by form');
  await chooseOption(page, 'Expense claim');

  await expect(getRow(page, 'Negotiation basics')).toBeHidden();
  await expect(getRow(page, 'Taxi to the airport')).toBeVisible();
  await expect(getRow(page, ANY_FLOW_ROW).filter({ hasNotText: 'Expense claim' })).toHaveCount(0);
});

test("the employee's screen follows both approvals without a refresh", async ({ page }) => {
  const flow = await submitExpenseClaim(await signInToApi('employee'));
  await signIn(page, 'employee');
  const row = getRow(page, `#${flow.number},`);
  await expect(row).toContainText('With Maya Okafor · step 1 of 2');

  const approvedFlow = await decideStep('manager', flow);
  await expect(row).toContainText('With Priya Nair · step 2 of 2');
  await decideStep('finance', approvedFlow);

  await expect(row).toBeHidden();
});

test('the Completed tile opens as many flows as it counts', async ({ page }) => {
  await completeExpenseClaim(await submitExpenseClaim(await signInToApi('employee')));
  await signIn(page, 'employee');
  const tile = page.getByRole('button', { name: /^Completed \(30/ });
  const expectedCount = Number((await tile.getAttribute('aria-label'))?.split(': ')[1]);

  await tile.click();

  await expect(getRow(page, /, Completed$/)).toHaveCount(expectedCount);
});

test('Start flow filters forms by category and name', async ({ page }) => {
  await signIn(page, 'employee');
  await pressButton(page, 'Start flow');

  await chooseOption(page, 'Finance');
  await searchFor(page, 'purch');

  await expect(page.getByRole('button', { name: 'Purchase order', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Expense claim', exact: true })).toBeHidden();
});

test('search in My flows ignores case and accents', async ({ page }) => {
  await submitExpenseClaim(await signInToApi('employee'), { purpose: 'Café in Đà Nẵng' });
  await signIn(page, 'employee');
  await openTab(page, 'My flows');

  await searchFor(page, 'DA NANG');

  await expect(getRow(page, ANY_FLOW_ROW)).toHaveText([/Café in Đà Nẵng/]);
});

test('a deleted draft is gone after a restart', async ({ page }) => {
  const api = await signInToApi('director');
  const { data: forms } = await api.get('/forms');
  await api.put(`/flows/${crypto.randomUUID()}`, { formId: forms[0].id, values: {} });
  await signIn(page, 'director');
  await page.goto('/my-flows?status=draft');

  await pressButton(page, `Delete draft: ${forms[0].name}`);
  await pressButton(page, 'Delete draft');
  await expect(page.getByText('Draft deleted')).toBeVisible();
  await page.reload();

  await expect(page.getByText('No drafts')).toBeVisible();
});

test('History filters by form', async ({ page }) => {
  const api = await signInToApi('employee');
  await decideStep('manager', await submitTrainingRequest(api));
  const claim = await completeExpenseClaim(await submitExpenseClaim(api));
  await signIn(page, 'manager');
  await pressButton(page, 'History');
  await expect(getRow(page, `#${claim.number},`)).toBeVisible();

  await pressButton(page, 'Filter by form: All forms');
  await chooseOption(page, 'Training request');

  await expect(getRow(page, `#${claim.number},`)).toBeHidden();
  await expect(getRow(page, 'Negotiation basics')).toBeVisible();
});

test('History filters by date', async ({ page }) => {
  const claim = await completeExpenseClaim(await submitExpenseClaim(await signInToApi('employee')));
  await signIn(page, 'employee');
  await pressButton(page, 'History');
  const row = getRow(page, `#${claim.number},`);

  await pressButton(page, 'Filter by date: Any date');
  await pressButton(page, 'Previous month');
  await page.getByRole('button', { name: /day 15 / }).click();
  await pressButton(page, 'Show results');
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Filter by date: 15' }).click();
  await pressButton(page, 'Last 7 days');

  await expect(row).toBeVisible();
});

test('History loads further pages on scroll', async ({ page }) => {
  const api = await signInToApi('employee');
  for (let index = 1; index <= 25; index += 1) {
    const flow = await submitExpenseClaim(api, { purpose: `Parking ${index} of 25` });
    await api.post(`/flows/${flow.id}/cancel`);
  }
  await signIn(page, 'employee');
  await pressButton(page, 'History');
  await getRow(page, 'Parking 25 of 25').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getRow(page, 'Parking 1 of 25')).toBeVisible({ timeout: 500 });
  }).toPass();
});
