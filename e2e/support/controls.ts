import type { Locator, Page } from '@playwright/test';

/** Ignores the screens below the current one, which stay in the DOM. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Returns the request rows whose accessible name contains `text`. */
export function getRow(page: Page, text: string | RegExp): Locator {
  return page.getByRole('button', { name: text });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

/** Selects a chip or an option of a sheet. */
export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
}

export async function approveOpenRequest(page: Page): Promise<void> {
  await getButton(page, 'Approve').click();
  await getButton(getSheet(page), 'Approve').click();
}
