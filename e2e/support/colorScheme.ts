import type { Page } from '@playwright/test';

/** Switches the color scheme, and waits until the app has received the change event. */
export async function switchColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  // Chromium sends no change event to a MediaQueryList whose `matches` was read after the switch,
  // and every render reads it. Until the next frame, reads therefore go to a temporary list.
  const originalDescriptor = await page.evaluateHandle(() => {
    const descriptor = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches')!;
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get(this: MediaQueryList) {
        return descriptor.get!.call(matchMedia(this.media));
      },
    });
    return descriptor;
  });
  await page.emulateMedia({ colorScheme });
  await originalDescriptor.evaluate(async (descriptor) => {
    await new Promise(requestAnimationFrame);
    Object.defineProperty(MediaQueryList.prototype, 'matches', descriptor);
  });
}
