import type { Page } from '@playwright/test';

import { ACCOUNTS, getCredentials, type Credentials } from './support/accounts';
import { approveOpenRequest, pressButton } from './support/controls';
import { listMail } from './support/server';
import { submitCode, submitCredentials } from './support/signIn';
import { expect, test } from './support/test';
import {
  CHOSEN_PASSWORD,
  clickLink,
  createOrganization,
  DESKTOP_VIEWPORT,
  findTemporaryPassword,
  openWorkspacePage,
  previewImport,
  replaceTemporaryPassword,
  signInToWorkspace,
} from './support/workspace';

const EMPLOYEE_EMAIL = 'noor@birch.example';
const MANAGER_EMAIL = 'owen@birch.example';
// As Excel saves it: a BOM, semicolons and a title row. The manager comes after their report.
const STAFF_CSV = `\uFEFFStaff list;;\r\nName;Email;Manager\r\nNoor Haddad;${EMPLOYEE_EMAIL};${MANAGER_EMAIL}\r\nOwen Price;${MANAGER_EMAIL};\r\n`;

async function importPeople(workspace: Page): Promise<void> {
  await clickLink(workspace, 'Import people');
  await previewImport(workspace, 'staff.csv', STAFF_CSV);
  await pressButton(workspace, 'Import 2 people');
}

async function inviteEveryone(workspace: Page): Promise<void> {
  await pressButton(workspace, 'Invite 2 people');
  await pressButton(workspace, 'Send invitations');
}

async function publishParkingForm(workspace: Page): Promise<void> {
  await openWorkspacePage(workspace, '/forms/new');
  await pressButton(workspace, /^Blank form/);
  await workspace.getByLabel('Name').fill('Parking permit');
  await pressButton(workspace, 'Save');
  await clickLink(workspace, 'Add field');
  await clickLink(workspace, /^Short text/);
  await workspace.getByLabel('Label').fill('Number plate');
  await pressButton(workspace, 'Save field');
  await pressButton(workspace, 'Publish');
  await expect(workspace.getByRole('status')).toContainText('Version 1 is published');
}

async function waitForInvitation(email: string): Promise<Credentials> {
  const findInvitation = async () => (await listMail()).find((mail) => mail.to === email);
  await expect.poll(findInvitation, { timeout: 60_000 }).toBeDefined();
  return { email, password: findTemporaryPassword((await findInvitation())?.text ?? '') };
}

async function joinOnPhone(phone: Page, credentials: Credentials): Promise<void> {
  await phone.goto('/');
  await submitCredentials(phone, credentials);
  await submitCode(phone);
  await phone.getByLabel('Temporary password', { exact: true }).fill(credentials.password);
  await phone.getByLabel('New password', { exact: true }).fill(CHOSEN_PASSWORD);
  await pressButton(phone, 'Save password');
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
}

test.use({ viewport: DESKTOP_VIEWPORT });

test.describe('from an empty database', () => {
  test.use({ isSeeded: false });

  test('an organization reaches its first approval', async ({ page: workspace, openDevice }) => {
    test.slow();
    const administrator = createOrganization();
    await signInToWorkspace(workspace, administrator);
    await replaceTemporaryPassword(workspace, administrator.password);
    await importPeople(workspace);
    await inviteEveryone(workspace);
    await publishParkingForm(workspace);

    const employeePhone = await openDevice();
    await joinOnPhone(employeePhone, await waitForInvitation(EMPLOYEE_EMAIL));
    await employeePhone.goto('/forms');
    await pressButton(employeePhone, /Parking permit/);
    await employeePhone.getByRole('textbox', { name: /Number plate/ }).fill('LS27 CSN');
    await pressButton(employeePhone, 'Submit');

    const managerPhone = await openDevice();
    await joinOnPhone(managerPhone, await waitForInvitation(MANAGER_EMAIL));
    await managerPhone.goto('/inbox');
    await pressButton(managerPhone, /LS27 CSN/);
    await approveOpenRequest(managerPhone);

    await expect(employeePhone.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  });
});

test('a double click adjusts a balance once', async ({ page }) => {
  await signInToWorkspace(page, getCredentials('admin'));
  await openWorkspacePage(page, '/leave/balances');
  await clickLink(page, ACCOUNTS.employee.name);
  await page.getByLabel('Days', { exact: true }).fill('2');
  await page.getByLabel('Reason').fill('Worked on a holiday');

  await page.getByRole('button', { name: 'Save balance' }).dblclick();

  await expect(page.getByRole('status')).toContainText('The balance is saved');
  await clickLink(page, 'their audit log');
  await expect(page.getByText('Worked on a holiday')).toHaveCount(1);
});

test('a leave type that was added by mistake can be deleted', async ({ page }) => {
  await signInToWorkspace(page, getCredentials('admin'));
  await openWorkspacePage(page, '/leave/types/new');
  await page.getByLabel('Name').fill('Studdy leave');
  await page.getByLabel('Days a year').fill('5');
  await pressButton(page, 'Save leave type');

  await pressButton(page, 'Delete Studdy leave');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('status')).toContainText('The leave type is deleted');
  await expect(page.getByText('Studdy leave')).toHaveCount(0);
});

test('a person input suggests people under the content security policy', async ({ page }) => {
  await signInToWorkspace(page, getCredentials('admin'));
  await openWorkspacePage(page, '/people/new');

  await page.getByLabel('Manager').fill(ACCOUNTS.manager.name);

  await expect(page.locator('datalist option')).toContainText(ACCOUNTS.manager.email);
});
