import { ACCOUNTS } from './support/accounts';
import { approveOpenRequest, getButton, getSheet, getVisibleText } from './support/controls';
import { chooseMenuItem, openFlowAs } from './support/flowDetail';
import { completeExpenseClaim, decideStep, submitExpenseClaim, submitFlow } from './support/flows';
import { dropResponse } from './support/network';
import { createPdfFile } from './support/sampleFiles';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

async function submitClaim() {
  return submitExpenseClaim(await signInToApi('employee'));
}

test('Acceptance check 4: Two-step approval completes', async ({ page, openDevice }) => {
  const flow = await submitClaim();
  await openFlowAs(page, 'employee', flow);

  for (const approver of ['manager', 'finance'] as const) {
    const approverPage = await openDevice();
    await openFlowAs(approverPage, approver, flow);
    await approveOpenRequest(approverPage);
    await expect(approverPage.getByText(`Approved: Expense claim #${flow.number}`)).toBeVisible();
  }

  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await page.goto('/notifications');
  const notification = page.getByRole('button').filter({ hasText: `#${flow.number}` });
  await expect(notification).toContainText('Approved and completed');
});

test('Acceptance check 6: Decline needs a comment', async ({ page }) => {
  await openFlowAs(page, 'manager', await submitClaim());
  await getButton(page, 'Decline').click();

  await getButton(getSheet(page), 'Decline').click();
  await expect(page.getByText('Add a comment to decline.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Comment' }).fill('The receipt is missing.');
  await getButton(getSheet(page), 'Decline').click();
  await expect(getVisibleText(page, 'Rejected')).toBeVisible();
});

test('a second decision is refused with "Already decided", and the detail reloads', async ({
  page,
}) => {
  const flow = await submitClaim();
  // Without the socket, the screen cannot learn of the first decision by itself.
  await page.routeWebSocket('**/ws', () => {});
  await openFlowAs(page, 'manager', flow);
  await page.route('**/act', async (route) => {
    await decideStep('manager', flow, { action: 'decline', comment: 'Decided on my tablet.' });
    await route.continue();
  });

  await approveOpenRequest(page);

  await expect(page.getByText('Already decided')).toBeVisible();
  await expect(getVisibleText(page, 'Rejected')).toBeVisible();
});

test('the detail shows an approval whose response was lost', async ({ page }) => {
  await page.routeWebSocket('**/ws', () => {});
  await openFlowAs(page, 'manager', await submitClaim());
  await dropResponse(page, 'POST /flows/*/steps/*/act');

  await approveOpenRequest(page);

  await expect(getVisibleText(page, 'Step 2 of 2')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('the initiator cancels a flow that nobody has approved', async ({ page }) => {
  await openFlowAs(page, 'employee', await submitClaim());

  await chooseMenuItem(page, 'Cancel request');
  await expect(page.getByText('Cancel this request?')).toBeVisible();
  await getButton(getSheet(page), 'Cancel request').click();

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test('a reassigned step waits for the colleague, who sees the comment', async ({
  page,
  openDevice,
}) => {
  const flow = await submitClaim();
  await openFlowAs(page, 'manager', flow);

  await chooseMenuItem(page, 'Reassign');
  await page.getByRole('searchbox', { name: 'Search colleagues' }).fill('dang');
  await page.getByRole('radio', { name: ACCOUNTS.technician.name }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('This is your project.');
  await getButton(getSheet(page), 'Reassign').click();
  await expect(page.getByText(`Reassigned to ${ACCOUNTS.technician.name}`)).toBeVisible();

  const colleaguePage = await openDevice();
  await openFlowAs(colleaguePage, 'technician', flow);
  await expect(colleaguePage.getByText('Waiting for you')).toBeVisible();
  await expect(colleaguePage.getByText('This is your project.')).toBeVisible();
});

test('a reminder notifies the approver', async ({ page, openDevice }) => {
  const flow = await submitClaim();
  await openFlowAs(page, 'employee', flow);

  await chooseMenuItem(page, 'Send a reminder');
  await expect(page.getByText(`Reminder sent to ${ACCOUNTS.manager.name}`)).toBeVisible();

  const managerPage = await openDevice();
  await signIn(managerPage, 'manager');
  await managerPage.goto('/notifications');
  await expect(
    managerPage.getByText(`${ACCOUNTS.employee.name} sent you a reminder`),
  ).toBeVisible();
});

test('a rejected flow is resubmitted with its files, linked to the original', async ({
  page,
  context,
}) => {
  const receipt = await createPdfFile(context, 'Train ticket.pdf');
  const flow = await submitExpenseClaim(await signInToApi('employee'), {}, [receipt]);
  await decideStep('manager', flow, { action: 'decline', comment: 'Name the client.' });
  await openFlowAs(page, 'employee', flow);

  await getButton(page, 'Edit and resubmit').click();
  await page.getByRole('textbox', { name: 'Purpose' }).fill('Workshop at Northgate');
  await getButton(page, 'Submit').click();

  await expect(page.getByText(`Based on request #${flow.number}`)).toBeVisible();
  await expect(getVisibleText(page, 'Workshop at Northgate')).toBeVisible();
  await expect(getButton(page, 'Open Train ticket.pdf')).toBeVisible();
});

test('a completed flow is copied to a new request', async ({ page }) => {
  const flow = await completeExpenseClaim(await submitClaim());
  await openFlowAs(page, 'employee', flow);

  await chooseMenuItem(page, 'Copy to a new request');
  await getButton(page, 'Submit').click();

  await expect(page.getByText(`Based on request #${flow.number}`)).toBeVisible();
  await expect(getVisibleText(page, 'Step 1 of 2')).toBeVisible();
});

test('the timeline says why a step below its threshold is skipped', async ({ page }) => {
  const flow = await submitFlow(await signInToApi('employee'), {
    formName: 'Travel request',
    values: {
      trip: 'York',
      departureDate: '2040-05-07',
      returnDate: '2040-05-07',
      transport: ['Train'],
      estimatedCost: '500',
    },
  });

  await openFlowAs(page, 'employee', flow);

  await expect(page.getByRole('listitem').filter({ hasText: 'Skipped' })).toContainText(
    'Only needed above 500',
  );
});

test("another user's flow is not available", async ({ page }) => {
  const flow = await submitClaim();
  await signIn(page, 'colleague');

  await page.goto(`/flows/${flow.id}`);

  await expect(page.getByText('No longer available')).toBeVisible();
});
