import { ACCOUNTS } from '../support/accounts';
import { captureScreen, captureSheet } from '../support/captureScreen';
import { getButton, getSheet, getVisibleText } from '../support/controls';
import {
  chooseMenuItem,
  completeSiteInspection,
  openAttachment,
  openFlowAs,
} from '../support/flowDetail';
import { decideStep, submitExpenseClaim, submitFlow } from '../support/flows';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { createPdfFile, createPhotoFile, createSpreadsheetFile } from '../support/sampleFiles';
import { signInToApi } from '../support/server';
import { signIn } from '../support/signIn';
import { expect, test } from '../support/test';

test('deciding', async ({ page, context }) => {
  const receipt = await createPdfFile(context, 'Train ticket.pdf');
  const flow = await submitExpenseClaim(await signInToApi('employee'), {}, [receipt]);
  await decideStep('manager', flow, { action: 'approve', comment: 'Agreed in advance.' });
  await openFlowAs(page, 'finance', flow);
  await captureScreen(page, 'flow-waiting-for-you');

  await getButton(page, 'Approve').click();
  await captureSheet(page, 'flow-approve');
  await getButton(page, 'Close').click();

  await getButton(page, 'Decline').click();
  await getButton(getSheet(page), 'Decline').click();
  await captureSheet(page, 'flow-decline', 'Decline this request?');
  await getButton(page, 'Close').click();

  await chooseMenuItem(page, 'Reassign');
  const colleague = page.getByRole('radio', { name: ACCOUNTS.accountant.name });
  await expect(colleague).toBeVisible();
  await captureSheet(page, 'flow-reassign-picker', 'Who should decide?');
  await colleague.click();
  await captureSheet(page, 'flow-reassign-comment', 'Reassign to');
  await getButton(page, 'Close').click();
  await expect(getSheet(page)).toBeHidden();

  await goOffline(page);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'flow-offline');
});

test('own flow', async ({ page }) => {
  const purpose = 'Quarterly workshop with the Northgate Logistics leadership team';
  const expenses = [{ item: 'Venue, catering and audiovisual equipment', amount: '1234567890.50' }];
  const flow = await submitExpenseClaim(await signInToApi('employee'), { purpose, expenses });
  await openFlowAs(page, 'employee', flow);
  await captureScreen(page, 'flow-pending');

  await getButton(page, 'More actions').click();
  await captureSheet(page, 'flow-menu');
  await getButton(page, 'Cancel request').click();
  await captureSheet(page, 'flow-cancel', 'Cancel this request?');
  await getButton(page, 'Keep request').click();
  await expect(getSheet(page)).toBeHidden();

  await decideStep('manager', flow, { action: 'decline', comment: 'Please attach the invoice.' });
  await expect(getButton(page, 'Edit and resubmit')).toBeVisible();
  await captureScreen(page, 'flow-rejected');
});

test('all field types', async ({ page, context }) => {
  await openFlowAs(page, 'employee', await completeSiteInspection(context));
  await captureScreen(page, 'flow-completed');
  await captureScreen(page, 'flow-completed-attachments', getVisibleText(page, 'Total'));
});

test('wide table and rerouted steps', async ({ page }) => {
  const item = {
    item: 'Standing desk',
    partNumber: 'SD-140',
    deliverTo: 'York',
    neededBy: '2026-07-01',
  };
  const flow = await submitFlow(await signInToApi('employee'), {
    formName: 'Purchase order',
    values: {
      subject: 'Two standing desks',
      supplier: 'Oak & Iron',
      costCentre: 'Consulting',
      items: Array(2).fill({ ...item, amount: '720.00', vat: '144.00' }),
    },
  });
  const managerApi = await signInToApi('manager');
  const { data: colleagues } = await managerApi.get('/users', { params: { searchText: 'Marcus' } });
  await managerApi.post(`/flows/${flow.id}/steps/${flow.currentStep?.id}/reassign`, {
    approverId: colleagues.items[0].id,
    comment: 'Furniture comes from your budget.',
  });

  await openFlowAs(page, 'operations', flow);
  await captureScreen(page, 'flow-wide-table');
  await captureScreen(page, 'flow-timeline', getVisibleText(page, 'Approvals'));
});

test('without content', async ({ page }) => {
  const flow = await submitExpenseClaim(await signInToApi('employee'));
  await signIn(page, 'colleague');
  await page.goto(`/flows/${flow.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'flow-unavailable');

  await failRoute(page, 'GET /flows/*');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'flow-error');

  await hangRoute(page, 'GET /flows/*');
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'flow-loading');
});

test('image viewer', async ({ page, context }) => {
  await openAttachment(page, await createPhotoFile(context, 'Yard.png'));
  await expect(page.getByRole('img', { name: 'Yard.png' })).toBeVisible();
  await captureScreen(page, 'attachment-image');
});

test('PDF viewer', async ({ page, context }) => {
  await openAttachment(page, await createPdfFile(context, 'Invoice.pdf', 3));
  await expect(page.frameLocator('iframe').getByText('Invoice page 1')).toBeAttached();
  await captureScreen(page, 'attachment-pdf');
});

test('office document', async ({ page }) => {
  await openAttachment(page, createSpreadsheetFile('Budget 2027.xls'));
  await expect(getButton(page, 'Open in another app')).toBeVisible();
  await captureScreen(page, 'attachment-document');
});
