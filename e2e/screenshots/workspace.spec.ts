import type { Page } from '@playwright/test';
import path from 'node:path';

import { findAxeViolations, findSmallTargets } from '../support/accessibility';
import { ACCOUNTS, getCredentials } from '../support/accounts';
import { pressButton } from '../support/controls';
import { ROOT_DIRECTORY } from '../support/environment';
import { submitCredentials } from '../support/signIn';
import { expect, test } from '../support/test';
import {
  clickLink,
  createOrganization,
  DESKTOP_VIEWPORT,
  openWorkspacePage,
  previewImport,
  replaceTemporaryPassword,
  signInToWorkspace,
} from '../support/workspace';

const VARIANTS = [
  { name: 'phone', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', colorScheme: 'dark', viewport: DESKTOP_VIEWPORT },
  { name: 'light', colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
] as const;

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 1 });

function countClippedTables(page: Page): Promise<number> {
  return page
    .locator('.table-card')
    .evaluateAll((cards) => cards.filter((card) => card.scrollWidth > card.clientWidth).length);
}

/** Saves the page as screenshots/workspace-<variant>/<name>.png, and checks its accessibility. */
async function capturePage(page: Page, name: string): Promise<void> {
  await page.waitForLoadState();
  for (const { name: variant, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `workspace-${variant}`, `${name}.png`),
      fullPage: true,
    });
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `${name}, ${variant}`).toBeLessThanOrEqual(viewport.width);
    expect.soft(await countClippedTables(page), `${name}, ${variant}`).toBe(0);
    expect.soft(await findAxeViolations(page), `${name}, ${variant}`).toEqual([]);
  }
  expect.soft(await findSmallTargets(page), name).toEqual([]);
}

async function capturePath(page: Page, pagePath: string, name: string): Promise<void> {
  await openWorkspacePage(page, pagePath);
  await capturePage(page, name);
}

test.describe('a new organization', () => {
  test.use({ isSeeded: false });

  test('signing in', async ({ page }) => {
    const credentials = createOrganization();
    await capturePath(page, '/', 'sign-in');
    await submitCredentials(page, { ...credentials, password: 'wrong' });
    await capturePage(page, 'sign-in-error');
    await submitCredentials(page, credentials);
    await capturePage(page, 'code');
    await signInToWorkspace(page, credentials);
    await capturePage(page, 'password');
  });

  test('empty pages', async ({ page }) => {
    const credentials = createOrganization();
    await signInToWorkspace(page, credentials);
    await replaceTemporaryPassword(page, credentials.password);
    await capturePage(page, 'home-set-up');
    await capturePath(page, '/forms', 'forms-empty');
    await capturePath(page, '/leave', 'leave-empty');
    await capturePath(page, '/leave/holidays', 'holidays-empty');
    await capturePath(page, '/records', 'pending-empty');
    await capturePath(page, '/missing', 'not-found');
  });
});

test.describe('the sample company', () => {
  test.beforeEach(({ page }) => signInToWorkspace(page, getCredentials('admin')));

  test('home and organization', async ({ page }) => {
    await capturePage(page, 'home');
    await capturePath(page, '/organization', 'organization');
  });

  test('people', async ({ page }) => {
    await capturePath(page, '/people?search=zzz', 'people-no-results');
    await openWorkspacePage(page, '/people/new');
    await page.getByLabel('Work email').fill('noor@');
    await pressButton(page, 'Add person');
    await capturePage(page, 'person-new-errors');
    await capturePath(page, '/people', 'people');
    await clickLink(page, ACCOUNTS.manager.name);
    await capturePage(page, 'person');
    await pressButton(page, 'Issue temporary password');
    await capturePage(page, 'person-confirmation');
    await pressButton(page, 'Issue password');
    await capturePage(page, 'person-temporary-password');
    await clickLink(page, 'Done');
    await clickLink(page, 'Deactivate');
    await capturePage(page, 'person-deactivate');
  });

  test('forms', async ({ page }) => {
    await capturePath(page, '/forms/new', 'form-templates');
    await capturePath(page, '/forms', 'forms');
    await clickLink(page, 'Purchase order');
    await clickLink(page, 'Edit name and icon');
    await capturePage(page, 'form-details');
    await clickLink(page, 'Cancel');
    await clickLink(page, 'Add field');
    await capturePage(page, 'form-field-types');
    await clickLink(page, /^Table/);
    await page.getByLabel('Label').fill('Delivery costs');
    await capturePage(page, 'form-field-table');
    await pressButton(page, 'Save field');
    await page.evaluate(() => window.scrollTo(0, 0));
    await capturePage(page, 'form-editor');
    await page
      .getByRole('link', { name: /^Edit step/ })
      .last()
      .click();
    await capturePage(page, 'form-step');
  });

  test('leave', async ({ page }) => {
    await capturePath(page, '/leave', 'leave-types');
    await pressButton(page, 'Delete Annual leave');
    await capturePage(page, 'leave-type-confirmation');
    await pressButton(page, 'Delete');
    await capturePage(page, 'leave-type-refusal');
    await capturePath(page, '/leave/types/new', 'leave-type');
    await capturePath(page, '/leave/open-year', 'leave-open-year');
    await capturePath(page, '/leave/holidays', 'holidays');
    await capturePath(page, '/leave/balances', 'balances');
    await clickLink(page, ACCOUNTS.employee.name);
    await capturePage(page, 'balances-person');
    await clickLink(page, 'Next year');
    await clickLink(page, 'Next year');
    await capturePage(page, 'balances-person-empty');
  });

  test('imports', async ({ page }) => {
    const header = 'Name,Email,Manager,Desk\n';
    const rows = `Noor Haddad,noor@alder.example,${ACCOUNTS.manager.name},4\nDan Reyes,${ACCOUNTS.employee.email},Noor Haddad,7\n`;
    await capturePath(page, '/imports/people', 'import-people');
    await previewImport(
      page,
      'staff.csv',
      `${header}${rows}Kim Park,kim@,,2\nLi Wei,li@alder.example,Sam,3`,
    );
    await capturePage(page, 'import-problems');
    await clickLink(page, 'Upload again');
    await previewImport(page, 'staff.csv', header + rows);
    await capturePage(page, 'import-preview');
    await pressButton(page, 'Import 2 people');
    await capturePage(page, 'people-imported');
    await capturePath(page, '/imports/holidays', 'import-holidays');
    const year = await page.getByLabel('Year').inputValue();
    await previewImport(
      page,
      'days.csv',
      `Date,Name\n${year}-02-14,Valentine’s Day\n${year}-07-14,Founders’ Day`,
    );
    await page.getByRole('checkbox', { name: /Valentine/ }).uncheck();
    await capturePage(page, 'import-holidays-preview');
  });

  test('records', async ({ page }) => {
    await capturePath(page, '/records/audit', 'audit-log');
    await capturePath(page, '/records/exports', 'exports');
    await capturePath(page, '/records', 'pending');
    await clickLink(page, /^Reassign/);
    await capturePage(page, 'reassign');
  });
});
