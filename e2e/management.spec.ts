import { chooseOption, getRow, pressButton, searchFor } from './support/controls';
import { completeExpenseClaim, decideStep, submitExpenseClaim } from './support/flows';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

test("a manager sees with whom a report's flow is waiting", async ({ page }) => {
  const flow = await decideStep(
    'manager',
    await submitExpenseClaim(await signInToApi('colleague')),
  );
  await signIn(page, 'manager');
  await pressButton(page, 'My team');

  await searchFor(page, `#${flow.number}`);

  await expect(getRow(page, /, #\d+,/)).toHaveText([/Sofia Lind · with Priya Nair/]);
});

test('the Completed tab leads to the flow detail', async ({ page }) => {
  await completeExpenseClaim(await submitExpenseClaim(await signInToApi('employee')));
  await signIn(page, 'manager');
  await pressButton(page, 'My team');
  await chooseOption(page, 'Completed');

  await getRow(page, 'Client workshop, York').click();

  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
});

test("the Pending tab leads to a report's leave request", async ({ page }) => {
  await signIn(page, 'manager');
  await pressButton(page, 'My team');

  await getRow(page, /^Annual leave,.*with you/)
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();
});

test("search does not find another team's flow", async ({ page }) => {
  await submitExpenseClaim(await signInToApi('accountant'), { purpose: 'Audit lunch' });
  await signIn(page, 'manager');
  await pressButton(page, 'My team');

  await searchFor(page, 'Audit lunch');

  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('an employee without reports has no Management view', async ({ page }) => {
  await signIn(page, 'employee');

  await page.goto('/team');

  await expect(page.getByText('No longer available')).toBeVisible();
});
