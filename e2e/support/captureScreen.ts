import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { findAxeViolations, findSmallTargets } from './accessibility';
import { ROOT_DIRECTORY } from './environment';
import { scaleText } from './textScale';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  // Two frames: one for the layout event, one for the render that it causes.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
    animations: 'disabled',
  });
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png in every variant, and fails the
 * test if the screen has an accessibility violation. The test continues after a violation.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(SMALL_VIEWPORT);
    await saveScreenshot(page, `small-${colorScheme}`, name);
    await page.setViewportSize(REGULAR_VIEWPORT);
    await saveScreenshot(page, colorScheme, name);
    expect.soft(await findAxeViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await findSmallTargets(page), name).toEqual([]);

  const restoreText = await scaleText(page, 2);
  await saveScreenshot(page, 'large-text', name);
  await restoreText();
}
