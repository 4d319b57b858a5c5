import type { BrowserContext, Page } from '@playwright/test';

import type { TestFile } from './flows';

async function renderPage(
  context: BrowserContext,
  html: string,
  capture: (page: Page) => Promise<Buffer>,
): Promise<Buffer> {
  const page = await context.newPage();
  await page.setContent(html);
  const buffer = await capture(page);
  await page.close();
  return buffer;
}

export function printHtml(context: BrowserContext, html: string): Promise<Buffer> {
  return renderPage(context, html, (page) => page.pdf({ preferCSSPageSize: true }));
}

/** A PDF whose pages read "Invoice page 1", "Invoice page 2" and so on. */
export async function createPdfFile(
  context: BrowserContext,
  name: string,
  pageCount = 1,
): Promise<TestFile> {
  const pages = Array.from(
    { length: pageCount },
    (_, index) =>
      `<h1 style="margin: 60px; font-family: sans-serif; break-after: page">Invoice page ${index + 1}</h1>`,
  );
  return { name, mimeType: 'application/pdf', buffer: await printHtml(context, pages.join('')) };
}

async function createPngFile(
  context: BrowserContext,
  name: string,
  svg: string,
): Promise<TestFile> {
  const buffer = await renderPage(context, svg, (page) => page.locator('svg').screenshot());
  return { name, mimeType: 'image/png', buffer };
}

export function createPhotoFile(context: BrowserContext, name: string): Promise<TestFile> {
  const svg = `<svg width="360" height="270">
    <rect width="360" height="270" fill="lightblue"/><circle cx="280" cy="70" r="30" fill="gold"/>
    <path d="M0 270V200L110 90l100 110 50-40 100 70v40z" fill="seagreen"/>
  </svg>`;
  return createPngFile(context, name, svg);
}

export function createSignatureFile(context: BrowserContext): Promise<TestFile> {
  const svg = `<svg width="300" height="100" fill="none" stroke="navy" stroke-width="3">
    <path d="M10 80C60-40 70 140 100 50s20 50 60 10 30 30 130-20"/>
  </svg>`;
  return createPngFile(context, 'Signature.png', svg);
}

/** The server identifies a legacy Office file by its first eight bytes. */
export function createSpreadsheetFile(name: string): TestFile {
  const buffer = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(20_000)]);
  return { name, mimeType: 'application/vnd.ms-excel', buffer };
}
