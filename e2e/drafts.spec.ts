import { getCredentials } from './support/accounts';
import { getButton, getTextbox } from './support/controls';
import { changeDraftElsewhere } from './support/drafts';
import {
  attachFiles,
  fillExpenseClaim,
  findOwnFlows,
  openForm,
  reopenDraft,
  submitForm,
  uploadFile,
} from './support/formFill';
import { failRoute, goOffline, goOnline, hangRoute, waitForCachedText } from './support/network';
import { createPdfFile } from './support/sampleFiles';
import { signInToApi } from './support/server';
import { signIn, submitCredentials } from './support/signIn';
import { expect, test } from './support/test';

const PURPOSE = 'Team lunch and taxi';

async function listAttachmentNames(flowId: string) {
  const { data: flow } = await (await signInToApi('employee')).get(`/flows/${flowId}`);
  return flow.attachments.map((attachment) => attachment.name);
}

test.beforeEach(async ({ page }) => {
  await signIn(page, 'employee', { isTrusted: true });
  await openForm(page, 'Expense claim');
  await fillExpenseClaim(page, PURPOSE);
});

test('an app killed during an upload reopens the draft and finishes it', async ({
  page,
  context,
}) => {
  const restoreRoute = await hangRoute(page, 'POST /attachments');
  const uploadRequest = page.waitForRequest('**/attachments');
  await attachFiles(page, 'Files, for Receipts', [await createPdfFile(context, 'Taxi.pdf')]);
  await uploadRequest;
  await page.goto('about:blank');
  await restoreRoute();

  await reopenDraft(page, PURPOSE);

  await expect(page.getByLabel(/^Amount total/)).toContainText('19.75');
  expect(await listAttachmentNames(await submitForm(page))).toEqual(['Taxi.pdf']);
});

test('a draft saved offline survives a restart and is submitted later', async ({
  page,
  context,
}) => {
  await waitForCachedText(page, 'routeFieldKeys');
  await goOffline(page);
  await attachFiles(page, 'Files, for Receipts', [await createPdfFile(context, 'Taxi.pdf')]);
  await expect(page.getByText('Uploads when you’re back online')).toBeVisible();
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await reopenDraft(page, PURPOSE);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await goOnline(page);

  expect(await listAttachmentNames(await submitForm(page))).toEqual(['Taxi.pdf']);
});

test('a draft that exists only on the phone is deleted offline', async ({ page }) => {
  await goOffline(page);
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await page.goto('/my-flows?status=draft');
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await getButton(page, `Delete draft: ${PURPOSE}`).click();
  await getButton(page, 'Delete draft').click();

  await expect(page.getByText('Draft deleted')).toBeVisible();
  await expect(page.getByText(PURPOSE)).toHaveCount(0);
});

test('a saved draft opens with its file on another device', async ({
  page,
  context,
  openDevice,
}) => {
  await uploadFile(page, 'Files, for Receipts', await createPdfFile(context, 'Taxi.pdf'));
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Saved to My flows')).toBeVisible();
  const otherPage = await openDevice();
  await signIn(otherPage, 'employee');

  await reopenDraft(otherPage, PURPOSE);

  await expect(getTextbox(otherPage, 'Amount, row 2')).toHaveValue('7.25');
  expect(await listAttachmentNames(await submitForm(otherPage))).toEqual(['Taxi.pdf']);
});

for (const [buttonName, expectedTitle] of [
  ['Keep this phone’s version', PURPOSE],
  ['Use the other version', 'Client dinner'],
]) {
  test(`"${buttonName}" decides what a draft changed on two devices submits`, async ({ page }) => {
    await changeDraftElsewhere(page, { purpose: 'Client dinner' });
    await getButton(page, 'Submit').click();

    await getButton(page, 'Compare').click();
    await getButton(page, buttonName).click();
    await submitForm(page);

    expect(await findOwnFlows(expectedTitle)).toMatchObject([{ status: 'pending' }]);
  });
}

test('a removed file is not submitted', async ({ page, context }) => {
  await uploadFile(page, 'Files, for Receipts', await createPdfFile(context, 'Taxi.pdf'));

  await getButton(page, 'Remove Taxi.pdf').click();

  expect(await listAttachmentNames(await submitForm(page))).toEqual([]);
});

test('a token that expires with the form open keeps the answers', async ({ page }) => {
  const restoreRoute = await failRoute(page, 'PUT /flows/*', 401, 'token_expired');
  await getButton(page, 'Submit').click();
  await expect(page.getByText(/your drafts are kept/)).toBeVisible();
  await restoreRoute();
  await submitCredentials(page, getCredentials('employee'));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await reopenDraft(page, PURPOSE);
  await submitForm(page);

  expect(await findOwnFlows(PURPOSE)).toMatchObject([{ status: 'pending', totalAmount: '19.75' }]);
});
