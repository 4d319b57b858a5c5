import { ACCOUNTS } from './support/accounts';
import { getButton, getTextbox } from './support/controls';
import {
  attachFiles,
  fillExpenseClaim,
  fillExpenseRows,
  fillSiteInspection,
  findOwnFlows,
  openForm,
  submitForm,
} from './support/formFill';
import { dropResponse, failRoute } from './support/network';
import { createPdfFile, createPhotoFile } from './support/sampleFiles';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

const PURPOSE = 'Team lunch and taxi';

test.beforeEach(({ page }) => signIn(page, 'employee'));

test('Acceptance check 2: Required field blocks submit', async ({ page }) => {
  await openForm(page, 'Expense claim');
  await getTextbox(page, 'Purpose').fill(PURPOSE);
  await fillExpenseRows(page);

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toHaveText('Choose a date to continue.');
  expect(await findOwnFlows(PURPOSE)).toEqual([]);
});

test('Acceptance check 3: Table total', async ({ page }) => {
  await openForm(page, 'Expense claim');

  await fillExpenseRows(page);

  await expect(page.getByLabel(/^Amount total/)).toContainText('19.75');
});

test('a form with all 14 field types reaches the server as filled in', async ({
  page,
  context,
}) => {
  const photo = await createPhotoFile(context, 'Loading bay.jpg');
  const report = await createPdfFile(context, '領収書 März.pdf');
  await openForm(page, 'Site inspection');
  await fillSiteInspection(page, photo, report);

  const flowId = await submitForm(page);

  const { data: flow } = await (await signInToApi('employee')).get(`/flows/${flowId}`);
  const getAttachmentId = (name) => flow.attachments.find((file) => file.name === name).id;
  expect(flow.values).toEqual({
    site: 'York warehouse',
    visitDate: expect.stringMatching(/^\d{4}-\d{2}-15$/),
    arrivalTime: '09:30',
    contactEmail: 'gate@york.example',
    visitType: 'Follow-up',
    areas: ['Fire exits', 'Lighting'],
    peopleOnSite: '12',
    condition: 4,
    findings: 'R&D <pilot> area is tidy.\nOne lamp flickers.',
    repairs: [{ repair: 'Replace lamp', cost: '1234.50' }],
    photos: [getAttachmentId(photo.name)],
    reports: [getAttachmentId(report.name)],
    isAccurate: true,
    signature: getAttachmentId('Signature.png'),
  });
});

test('a blocked Submit scrolls to the first error', async ({ page }) => {
  await openForm(page, 'Site inspection');
  await getButton(page, 'Sign Inspector’s signature').scrollIntoViewIfNeeded();

  await getButton(page, 'Submit').click();

  await expect(page.getByText('Fill this in to continue.')).toBeInViewport();
});

test('Back after Submit leads to the Dashboard, not to the list of forms', async ({ page }) => {
  await openForm(page, 'Expense claim');
  await fillExpenseClaim(page, PURPOSE);
  await submitForm(page);

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'In progress' })).toBeVisible();
});

test('a failed upload blocks Submit until it is retried', async ({ page, context }) => {
  const receipt = await createPdfFile(context, 'Taxi.pdf');
  await openForm(page, 'Expense claim');
  await fillExpenseClaim(page, PURPOSE);
  const restoreRoute = await failRoute(page, 'POST /attachments', 503, 'storage_unavailable');
  await attachFiles(page, 'Files, for Receipts', [receipt]);
  await expect(page.getByText('Retry or remove the failed upload')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await restoreRoute();

  await getButton(page, 'Retry Taxi.pdf').click();
  const flowId = await submitForm(page);

  const { data: flow } = await (await signInToApi('employee')).get(`/flows/${flowId}`);
  expect(flow.attachments).toMatchObject([{ name: 'Taxi.pdf' }]);
});

test('a file whose content is not what its name says is refused', async ({ page }) => {
  const file = { name: 'Taxi.pdf', mimeType: 'application/pdf', buffer: Buffer.from('<html>') };
  await openForm(page, 'Expense claim');

  await attachFiles(page, 'Files, for Receipts', [file]);

  await expect(page.getByRole('alert')).toContainText('PDF');
});

test('a response lost after commit opens the one flow that was created', async ({ page }) => {
  await openForm(page, 'Expense claim');
  await fillExpenseClaim(page, PURPOSE);
  await dropResponse(page, 'POST /flows/*/submit');

  const flowId = await submitForm(page);

  expect(await findOwnFlows(PURPOSE)).toMatchObject([{ id: flowId, status: 'pending' }]);
});

test('the route preview adds a step once the amount is above its threshold', async ({ page }) => {
  const managerRoute = `Goes to ${ACCOUNTS.manager.name}`;
  await openForm(page, 'Travel request');
  await getTextbox(page, 'Estimated cost').fill('500');
  await expect(page.getByText(/^Goes to/)).toHaveText(managerRoute);

  await getTextbox(page, 'Estimated cost').fill('500,01');

  await expect(page.getByText(/^Goes to/)).toHaveText(
    `${managerRoute}, then ${ACCOUNTS.finance.name}`,
  );
});
