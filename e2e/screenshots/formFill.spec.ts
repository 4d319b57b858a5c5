import { captureScreen, captureSheet } from '../support/captureScreen';
import { getButton, getTextbox } from '../support/controls';
import { changeDraftElsewhere } from '../support/drafts';
import {
  attachFiles,
  chooseDate,
  chooseForm,
  drawSignature,
  fillExpenseClaim,
  fillExpenseRows,
  fillSiteInspection,
  openForm,
  uploadFile,
} from '../support/formFill';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { createPdfFile, createPhotoFile } from '../support/sampleFiles';
import { signIn } from '../support/signIn';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => signIn(page, 'employee'));

test('loading', async ({ page }) => {
  await hangRoute(page, 'GET /forms/*');
  await chooseForm(page, 'Expense claim');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'form-fill-loading');
});

test('load failures', async ({ page }) => {
  await failRoute(page, 'GET /forms/*');
  await chooseForm(page, 'Expense claim');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'form-fill-error');

  await failRoute(page, 'GET /forms/*', 404, 'not_found');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'form-fill-unavailable');
});

test('expense claim', async ({ page, context }) => {
  await openForm(page, 'Expense claim');
  await expect(page.getByText(/^Goes to/)).toBeVisible();
  await captureScreen(page, 'form-fill-blank');

  await getTextbox(page, 'Purpose').fill('Team lunch and taxi');
  await fillExpenseRows(page);
  await uploadFile(page, 'Photos, for Receipts', await createPhotoFile(context, 'Lunch.jpg'));
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Choose a date to continue.')).toBeVisible();
  await captureScreen(page, 'form-fill-invalid');

  await getButton(page, 'Date').click();
  await expect(page.getByRole('button', { name: /day 15 / })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'form-fill-date-sheet');
});

test('submission states', async ({ page, context }) => {
  await openForm(page, 'Expense claim');
  await fillExpenseClaim(page, 'Team lunch and taxi');
  await uploadFile(page, 'Files, for Receipts', await createPdfFile(context, 'Receipts.pdf'));
  await captureScreen(page, 'form-fill-filled');

  await failRoute(page, 'POST /flows/*/submit');
  await getButton(page, 'Submit').click();
  await expect(page.getByText(/couldn’t confirm/)).toBeVisible();
  await captureScreen(page, 'form-fill-submit-failed');

  await hangRoute(page, 'POST /flows/*/submit');
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Save draft')).toBeDisabled();
  await captureScreen(page, 'form-fill-submitting');
});

test('draft changed on another device', async ({ page }) => {
  await openForm(page, 'Expense claim');
  await fillExpenseClaim(page, 'Team lunch and taxi');
  const expenses = [{ item: 'Dinner', amount: '86.40' }];
  await changeDraftElsewhere(page, { purpose: 'Client dinner in Leeds', date: '', expenses });
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Compare')).toBeVisible();
  await expect(page.getByText('Saved to My flows')).not.toBeInViewport();
  await captureScreen(page, 'form-fill-conflict');

  await getButton(page, 'Compare').click();
  await captureSheet(page, 'form-fill-conflict-sheet');
});

test('table cell error and removed row', async ({ page }) => {
  await openForm(page, 'Expense claim');
  await fillExpenseRows(page);
  await getTextbox(page, 'Amount, row 1').fill('1,234');
  await getButton(page, 'Remove row 2').focus();
  await getButton(page, 'Remove row 2').click();
  await captureScreen(page, 'form-fill-table-error');
});

test('upload states', async ({ page, context }) => {
  const invoice = await createPdfFile(
    context,
    'Hotel invoice for the client workshop in Leeds.pdf',
  );
  await openForm(page, 'Expense claim');
  await failRoute(page, 'POST /attachments', 503, 'storage_unavailable');
  await attachFiles(page, 'Files, for Receipts', [invoice]);
  await expect(page.getByText('Retry or remove the failed upload')).toBeVisible();
  await hangRoute(page, 'POST /attachments');
  await attachFiles(page, 'Photos, for Receipts', [await createPhotoFile(context, 'Lunch.jpg')]);
  await page.evaluate(() => localStorage.setItem('dev.cameraPermission', 'denied'));
  await getButton(page, 'Camera, for Receipts').click();
  await captureScreen(page, 'form-fill-uploads', page.getByText('Receipts', { exact: true }));

  await goOffline(page);
  await captureScreen(page, 'form-fill-offline');
});

test('wide table', async ({ page }) => {
  await openForm(page, 'Purchase order');
  await getTextbox(page, 'Item, row 1').fill('Standing desks');
  await getTextbox(page, 'Part number, row 1').fill('SD-160');
  await getTextbox(page, 'Deliver to, row 1').fill('Leeds office');
  await chooseDate(page, 'Needed by, row 1');
  await getTextbox(page, 'Amount, row 1').fill('1250000.50');
  await getTextbox(page, 'VAT, row 1').fill('250,000');
  await getTextbox(page, 'VAT, row 1').blur();
  await captureScreen(page, 'form-fill-wide-table', page.getByText(/^Items/));
});

test('all field types', async ({ page, context }) => {
  const photo = await createPhotoFile(context, 'Loading bay.jpg');
  const report = await createPdfFile(context, 'Electrical report.pdf');
  await openForm(page, 'Site inspection');
  await fillSiteInspection(page, photo, report);
  await expect(getButton(page, 'Submit')).toBeEnabled();

  await captureScreen(page, 'form-fill-types-top', page.getByText('Site *'));
  await captureScreen(page, 'form-fill-types-middle', page.getByText('Overall condition *'));
  await captureScreen(page, 'form-fill-types-bottom', getButton(page, 'Remove Signature.png'));
});

test('signature', async ({ page }) => {
  await openForm(page, 'Contract review');
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Sign to continue.')).toBeVisible();
  await captureScreen(page, 'form-fill-required', page.getByText('Sign to continue.'));

  await getButton(page, 'Sign Signature').click();
  await drawSignature(page);
  await captureScreen(page, 'form-fill-signature');
});
