import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import { findAxeViolations, findSmallTargets } from './accessibility';
import { switchColorScheme } from './colorScheme';
import { getSheet } from './controls';
import { ROOT_DIRECTORY } from './environment';
import { reportFontScale, scaleText } from './textScale';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;

/** Waits two frames: one for an event, one for the render that it causes. */
async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Changes the height first: an open sheet repositions itself only when its own size changes. */
async function resizeViewport(page: Page, { width, height }: typeof SMALL_VIEWPORT): Promise<void> {
  for (const intermediateWidth of [width + 1, width]) {
    await page.setViewportSize({ width: intermediateWidth, height });
    await waitForRender(page);
    await waitForRender(page);
  }
}

async function saveScreenshot(page: Page, variant: string, name: string, anchor?: Locator) {
  await anchor?.evaluate((element) => element.scrollIntoView());
  await waitForRender(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
    animations: 'disabled',
  });
}

async function saveLargeTextScreenshot(page: Page, name: string, anchor?: Locator) {
  // React alternates between two fibers, and scaleText can read either, so both need the new props.
  for (let renderCount = 0; renderCount < 2; renderCount += 1) {
    await reportFontScale(page, LARGE_FONT_SCALE);
    await waitForRender(page);
  }
  const restoreText = await scaleText(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, 'large-text', name, anchor);
  await restoreText();
  await reportFontScale(page, 1);
  await waitForRender(page);
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png in every variant, and fails the
 * test if the screen has an accessibility violation. The test continues after a violation.
 * `anchor` is scrolled to the top in each variant.
 */
export async function captureScreen(page: Page, name: string, anchor?: Locator): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchColorScheme(page, colorScheme);
    await resizeViewport(page, SMALL_VIEWPORT);
    await saveScreenshot(page, `small-${colorScheme}`, name, anchor);
    expect.soft(await findSmallTargets(page), `${name}, small`).toEqual([]);
    await resizeViewport(page, REGULAR_VIEWPORT);
    await saveScreenshot(page, colorScheme, name, anchor);
    expect.soft(await findAxeViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await findSmallTargets(page), name).toEqual([]);
  await saveLargeTextScreenshot(page, name, anchor);
}

export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

export async function captureLoading(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Pass `title` when the sheet replaces one that is still closing. */
export async function captureSheet(page: Page, name: string, title?: string) {
  // A trial click waits until the sheet has stopped moving.
  await getSheet(page).getByRole('heading', { name: title }).first().click({ trial: true });
  await captureScreen(page, name);
}
