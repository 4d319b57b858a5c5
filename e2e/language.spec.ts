import type { Page } from '@playwright/test';

import { openSettingsRow } from './support/account';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

async function chooseVietnamese(page: Page) {
  await signIn(page, 'employee');
  await openSettingsRow(page, 'Language');
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
}

test('the chosen language survives a restart', async ({ page }) => {
  await chooseVietnamese(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Cài đặt' })).toBeVisible();
});

test('the chosen language becomes the language of mail', async ({ page }) => {
  const api = await signInToApi('employee');

  await chooseVietnamese(page);

  await expect.poll(async () => (await api.get('/me')).data.language).toBe('vi');
});

test.describe('on a Vietnamese phone', () => {
  test.use({ locale: 'vi-VN' });

  test('the app follows the phone', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('heading', { name: 'Đăng nhập Countersign' })).toBeVisible();
  });
});
