import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { findAxeViolations, findSmallTargets } from './accessibility';
import { ROOT_DIRECTORY } from './environment';
import { scaleText } from './textScale';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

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

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  await waitForRender(page);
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
    // Chromium drops the change event if a render reads the media query before it is dispatched.
    await waitForRender(page);
    await resizeViewport(page, SMALL_VIEWPORT);
    await saveScreenshot(page, `small-${colorScheme}`, name);
    await resizeViewport(page, REGULAR_VIEWPORT);
    await saveScreenshot(page, colorScheme, name);
    expect.soft(await findAxeViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await findSmallTargets(page), name).toEqual([]);

  const restoreText = await scaleText(page, 2);
  await saveScreenshot(page, 'large-text', name);
  await restoreText();
}
