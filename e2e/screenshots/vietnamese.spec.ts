import { captureSheet, captureWithText } from '../support/captureScreen';
import { openSettingsRow } from '../support/account';
import { chooseForm } from '../support/formFill';
import { chooseOption, getRow, pressButton } from '../support/controls';
import { signIn } from '../support/signIn';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await signIn(page, 'manager');
  await openSettingsRow(page, 'Language');
  await chooseOption(page, 'Tiếng Việt');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('tabs', async ({ page }) => {
  await captureWithText(page, 'Cài đặt', 'vi-settings');
  await page.goto('/');
  await captureWithText(page, 'Đang xử lý', 'vi-dashboard');
  await page.goto('/inbox');
  await captureWithText(page, 'Daniel Reyes', 'vi-inbox');
  await page.goto('/my-flows');
  await captureWithText(page, 'Purchase order', 'vi-my-flows');
  await page.goto('/leave');
  await captureWithText(page, 'Annual leave', 'vi-leave-home');
});

test('decisions', async ({ page }) => {
  await page.goto('/inbox');
  await getRow(page, /Annual leave.*Sofia Lind/).click();
  await captureWithText(page, 'Đơn nghỉ phép', 'vi-leave-detail');
  await page.goto('/');
  await pressButton(page, 'Xem xét');
  await captureWithText(page, 'Từ chối', 'vi-flow');
  await pressButton(page, 'Từ chối');
  await captureSheet(page, 'vi-flow-decline');
});

test('forms', async ({ page }) => {
  await chooseForm(page, 'Expense claim');
  await pressButton(page, 'Gửi');
  await captureWithText(page, 'để tiếp tục', 'vi-form-fill');
  await page.goto('/apply-leave');
  await captureWithText(page, 'Annual leave', 'vi-apply-leave');
});
