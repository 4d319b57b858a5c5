import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton } from './support/controls';
import { openAttachment } from './support/flowDetail';
import { createPdfFile, createPhotoFile, createSpreadsheetFile } from './support/sampleFiles';
import { expect, test } from './support/test';

function getPdfPage(page: Page, pageNumber: number) {
  return page
    .frameLocator('iframe')
    .locator('section')
    .nth(pageNumber - 1);
}

test('a PDF shows each of its pages', async ({ page, context }) => {
  await openAttachment(page, await createPdfFile(context, 'Invoice.pdf', 6));
  await expect(page.getByText('Page 1 of 6')).toBeVisible();

  await getPdfPage(page, 5).evaluate((section) => section.scrollIntoView({ block: 'center' }));

  await expect(page.getByText('Page 5 of 6')).toBeVisible();
  await expect(getPdfPage(page, 5).locator('canvas')).toHaveText('Invoice page 5');
});

test('a damaged PDF is explained', async ({ page }) => {
  const buffer = Buffer.from('%PDF-1.7 truncated');

  await openAttachment(page, { name: 'Damaged.pdf', mimeType: 'application/pdf', buffer });

  await expect(page.getByText('This file can’t be previewed')).toBeVisible();
});

test('a double tap zooms an image', async ({ page, context }) => {
  await openAttachment(page, await createPhotoFile(context, 'Yard.png'));
  const image = page.getByRole('img', { name: 'Yard.png' });

  await image.dblclick({ delay: 30 });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeCloseTo(3 * 390);
});

test('an office document is shared unchanged, under its name', async ({ page }) => {
  const file = createSpreadsheetFile('領収書 März.xls');
  await openAttachment(page, file);

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Open in another app').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});
