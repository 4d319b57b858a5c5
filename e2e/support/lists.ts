import type { Locator, Page } from '@playwright/test';

/** Returns the request rows whose accessible name contains `text`. */
export function getRow(page: Page, text: string | RegExp): Locator {
  return page.getByRole('button', { name: text });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Selects a chip or an option of a sheet. */
export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
}
