import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';

import { resetServer } from './server';

interface Fixtures {
  /** Whether the test starts with the sample company or with an empty database. */
  isSeeded: boolean;
  serverData: void;
  /** Opens a page with storage of its own, like a second phone. */
  openDevice: () => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  isSeeded: [true, { option: true }],

  serverData: [
    async ({ isSeeded }, use) => {
      await resetServer({ isSeeded });
      await use();
    },
    { auto: true },
  ],

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from '@playwright/test';
