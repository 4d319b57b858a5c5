import type { Page } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';

import { ACCOUNTS } from './support/accounts';
import { getButton } from './support/controls';
import { completeSiteInspection, openFlowAs } from './support/flowDetail';
import { completeExpenseClaim, submitExpenseClaim } from './support/flows';
import { failRoute } from './support/network';
import { printHtml } from './support/sampleFiles';
import { signInToApi } from './support/server';
import { expect, test } from './support/test';

/** Presses Export PDF, prints the shared HTML with Chromium, and reads the PDF. */
async function exportPdf(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();
  const html = await readFile(await (await download).path(), 'utf8');
  const pdf = await printHtml(page.context(), html);
  await writeFile(test.info().outputPath('export.pdf'), pdf);

  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pageTexts: string[] = [];
  let imageCount = 0;
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const pdfPage = await document.getPage(pageNumber);
    const { items } = await pdfPage.getTextContent();
    pageTexts.push(
      items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''),
    );
    const { fnArray } = await pdfPage.getOperatorList();
    imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length;
  }
  return { pageTexts, text: pageTexts.join('\n').normalize('NFKC'), imageCount };
}

async function completeClaim(values = {}) {
  return completeExpenseClaim(await submitExpenseClaim(await signInToApi('employee'), values));
}

test('Acceptance check 5: PDF content', async ({ page }) => {
  const flow = await completeClaim();
  await openFlowAs(page, 'employee', flow);

  const { text } = await exportPdf(page);

  expect(text).toContain(flow.organizationName);
  expect(text).toContain(ACCOUNTS.employee.name);
  expect(text).toContain(ACCOUNTS.employee.email);
});

test('the PDF has the value of each of the 14 field types', async ({ page, context }) => {
  await openFlowAs(page, 'employee', await completeSiteInspection(context));

  const { text, imageCount } = await exportPdf(page);

  const expectedTexts = [
    ...['York warehouse', '14 Jun 2026', '09:05', 'facilities@york.example', 'Routine'],
    ...['Fire exits', '1,250', '4 out of 5', '19.75', 'Yes', '領収書 März.pdf'],
    'R&D <pilot>\nMet 王秀英 and Đặng Thu Hà.',
  ];
  expectedTexts.forEach((expectedText) => expect(text).toContain(expectedText));
  expect(imageCount).toBe(2);
});

test('an 80-row table repeats its header on each page, and has one total', async ({ page }) => {
  const expenses = Array.from({ length: 80 }, (_, index) => ({
    item: `Fare ${index + 1}`,
    amount: '1.10',
  }));
  await openFlowAs(page, 'employee', await completeClaim({ expenses }));

  const { pageTexts, text } = await exportPdf(page);

  const tablePages = pageTexts.filter((pageText) => pageText.includes('Fare'));
  expect(tablePages.length).toBeGreaterThan(1);
  tablePages.forEach((pageText) => expect(pageText).toMatch(/Item\s+Amount/));
  expect(text.match(/Total 88\.00/g)).toHaveLength(1);
});

test('the export fails with a message if an image cannot be loaded', async ({ page, context }) => {
  const flow = await completeSiteInspection(context);
  const photo = flow.attachments.find(({ name }) => name === 'Yard.png');
  await failRoute(page, `GET /attachments/${photo?.id}`);
  await openFlowAs(page, 'employee', flow);

  await getButton(page, 'Export PDF').click();

  await expect(page.getByRole('alert')).toContainText('“Yard.png” couldn’t be loaded');
});
