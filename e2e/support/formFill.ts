import { expect, type Page } from '@playwright/test';

import type { FlowSummary } from '../../src/services/generated';
import { getButton, getTextbox } from './controls';
import type { TestFile } from './flows';
import { signInToApi } from './server';

export async function chooseForm(page: Page, formName: string): Promise<void> {
  await page.goto('/forms');
  await page.getByRole('button', { name: new RegExp(`^${formName}`) }).click();
}

export async function openForm(page: Page, formName: string): Promise<void> {
  await chooseForm(page, formName);
  await expect(getButton(page, 'Submit')).toBeVisible();
}

/** Restarts the app on My flows, and opens the draft titled `title`. */
export async function reopenDraft(page: Page, title: string): Promise<void> {
  await page.goto('/my-flows?status=draft');
  await page.getByText(title).click();
  await expect(getButton(page, 'Submit')).toBeVisible();
}

/** Chooses the 15th of the current month. */
export async function chooseDate(page: Page, label: string): Promise<void> {
  await getButton(page, label).click();
  const day = page.getByRole('button', { name: /day 15 / });
  await day.click();
  await expect(day).toBeHidden();
}

export async function attachFiles(page: Page, buttonName: string, files: TestFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Attaches `file`, and waits until the server has answered its upload. */
export async function uploadFile(page: Page, buttonName: string, file: TestFile): Promise<void> {
  await Promise.all([
    page.waitForResponse('**/attachments'),
    attachFiles(page, buttonName, [file]),
  ]);
}

/** Draws on the open signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  await page.getByRole('img', { name: 'Signature pad' }).hover({ position: { x: 50, y: 160 } });
  const box = (await page.getByRole('img', { name: 'Signature pad' }).boundingBox())!;
  await page.mouse.down();
  for (let step = 0; step < 40; step++) {
    const x = box.x + 50 + step * 6 + 18 * Math.sin(step * 0.7);
    await page.mouse.move(x, box.y + 160 - (50 - step) * Math.sin(step * 0.7 + 0.9));
  }
  await page.mouse.up();
}

export async function fillExpenseRows(page: Page): Promise<void> {
  await getTextbox(page, 'Item, row 1').fill('Lunch');
  await getTextbox(page, 'Amount, row 1').fill('12.50');
  await getButton(page, 'Add row').click();
  await getTextbox(page, 'Item, row 2').fill('Taxi');
  await getTextbox(page, 'Amount, row 2').fill('7.25');
}

export async function fillExpenseClaim(page: Page, purpose: string): Promise<void> {
  await getTextbox(page, 'Purpose').fill(purpose);
  await chooseDate(page, 'Date');
  await fillExpenseRows(page);
}

/** Fills one field of each of the 14 types. */
export async function fillSiteInspection(page: Page, photo: TestFile, report: TestFile) {
  await getTextbox(page, 'Site').fill('York warehouse');
  await chooseDate(page, 'Date of visit');
  await getButton(page, 'Arrival time').click();
  await page.getByLabel('Choose a time').fill('09:30');
  await getButton(page, 'Arrival time').click();
  await getTextbox(page, 'Site contact email').fill('gate@york.example');
  await page.getByRole('combobox', { name: 'Type of visit' }).selectOption('Follow-up');
  await page.getByRole('checkbox', { name: 'Lighting' }).click();
  await page.getByRole('checkbox', { name: 'Fire exits' }).click();
  await getTextbox(page, 'People on site').fill('12');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getTextbox(page, 'Findings').fill('R&D <pilot> area is tidy.\nOne lamp flickers.');
  await getTextbox(page, 'Repair, row 1').fill('Replace lamp');
  await getTextbox(page, 'Cost, row 1').fill('1.234,50');
  await attachFiles(page, 'Photos, for Photos', [photo]);
  await attachFiles(page, 'Files, for Reports', [report]);
  await page.getByRole('checkbox', { name: 'This record is accurate' }).click();
  await getButton(page, 'Sign Inspector’s signature').click();
  await drawSignature(page);
  await getButton(page, 'Use signature').click();
  await expect(getButton(page, 'Remove Signature.png')).toBeVisible();
}

/** Submits the form, and returns the id of the flow that opens. */
export async function submitForm(page: Page): Promise<string> {
  await getButton(page, 'Submit').click();
  await page.waitForURL('**/flows/*');
  return new URL(page.url()).pathname.replace('/flows/', '');
}

/** Lists the employee's flows on the server, drafts included, whose title is `title`. */
export async function findOwnFlows(title: string): Promise<FlowSummary[]> {
  const api = await signInToApi('employee');
  const params = { scope: 'own', limit: 100, status: ['draft', 'pending'] };
  const { data } = await api.get('/flows', { params, paramsSerializer: { indexes: null } });
  return data.items.filter((flow: FlowSummary) => flow.title === title);
}
