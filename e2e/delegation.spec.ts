import { TZDate } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { format } from 'date-fns';

import { chooseOption, getRow, openTab, pressButton } from './support/controls';
import { submitExpenseClaim } from './support/flows';
import { decideLeave, pressDay, selectDates, shiftDate, submitLeave } from './support/leave';
import { signInToApi } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

const SEED_TIME_ZONE = 'Europe/London';
const PURPOSE = 'Taxi to the Bristol pitch';

function getToday(): string {
  return format(TZDate.tz(SEED_TIME_ZONE), 'yyyy-MM-dd');
}

async function delegateTodayTo(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delegation');
  await pressButton(page, 'Delegate');
  await chooseOption(page, name);
  await pressDay(page, getToday());
  await pressButton(page, 'Save delegation');
  await expect(page.getByText('Delegation saved')).toBeVisible();
}

test.beforeEach(async () => {
  await submitExpenseClaim(await signInToApi('employee'), { purpose: PURPOSE });
});

test('requests move to the delegate, and return when the delegation ends', async ({
  page,
  openDevice,
}) => {
  const delegatePage = await openDevice();
  await signIn(delegatePage, 'coordinator');
  await openTab(delegatePage, 'Inbox');
  await signIn(page, 'manager');

  await delegateTodayTo(page, 'Yusuf Karim');
  await expect(getRow(delegatePage, PURPOSE)).toBeVisible();

  await page.getByRole('button', { name: 'End delegation to Yusuf Karim' }).click();
  await pressButton(page, 'End delegation');
  await expect(delegatePage.getByText('No pending items')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Inbox');
  await expect(getRow(page, PURPOSE)).toBeVisible();
});

test('a leave decision says on whose behalf the delegate acted', async ({ page }) => {
  const request = await submitLeave(await signInToApi('employee'));
  await signIn(page, 'manager');
  await delegateTodayTo(page, 'Yusuf Karim');

  await decideLeave('coordinator', request);

  await page.goto(`/leave/${request.id}`);
  await expect(page.getByText('On behalf of Maya Okafor')).toBeVisible();
});

test('approved leave hands waiting requests to the preset delegate', async ({
  page,
  openDevice,
}) => {
  await signIn(page, 'manager');
  await pressButton(page, 'Apply leave');
  await expect(page.getByText('Marcus Bell approves for you while you’re away')).toBeVisible();
  // Five calendar days always contain a working day.
  await selectDates(page, { start: getToday(), end: shiftDate(getToday(), 4) });
  const response = page.waitForResponse(
    (item) => item.url().endsWith('/leave/requests') && item.request().method() === 'POST',
  );
  await pressButton(page, 'Submit');

  await decideLeave('director', await (await response).json());

  const delegatePage = await openDevice();
  await signIn(delegatePage, 'operations');
  await openTab(delegatePage, 'Inbox');
  await expect(getRow(delegatePage, PURPOSE)).toBeVisible();
  expect((await (await signInToApi('manager')).get('/inbox')).data.items).toEqual([]);
});
