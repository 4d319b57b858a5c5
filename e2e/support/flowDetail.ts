import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

import type { FlowDetail } from '../../src/services/generated';
import type { AccountKey } from './accounts';
import { decideStep, submitExpenseClaim, submitFlow, type TestFile } from './flows';
import { createPdfFile, createPhotoFile, createSignatureFile } from './sampleFiles';
import { signInToApi } from './server';
import { signIn } from './signIn';

/** Ignores the screens below the current one, which stay in the DOM. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openFlowAs(page: Page, account: AccountKey, flow: FlowDetail): Promise<void> {
  await signIn(page, account);
  await page.goto(`/flows/${flow.id}`);
  await expect(getVisibleText(page, `#${flow.number}`)).toBeVisible();
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(getSheet(page), name).click();
}

export async function approveOpenFlow(page: Page): Promise<void> {
  await getButton(page, 'Approve').click();
  await getButton(getSheet(page), 'Approve').click();
}

/** Attaches `file` to a new claim, and opens it in the viewer as the claim's approver. */
export async function openAttachment(page: Page, file: TestFile): Promise<void> {
  const flow = await submitExpenseClaim(await signInToApi('employee'), {}, [file]);
  await openFlowAs(page, 'manager', flow);
  await getButton(page, `Open ${file.name}`).click();
}

/** Completes a flow of `employee` that has a value of each of the 14 field types. */
export async function completeSiteInspection(context: BrowserContext): Promise<FlowDetail> {
  const flow = await submitFlow(await signInToApi('employee'), {
    formName: 'Site inspection',
    values: {
      site: 'York warehouse',
      visitDate: '2026-06-14',
      arrivalTime: '09:05',
      contactEmail: 'facilities@york.example',
      visitType: 'Routine',
      areas: ['Fire exits'],
      peopleOnSite: '1250',
      condition: 4,
      findings: 'R&D <pilot>\nMet 王秀英 and Đặng Thu Hà.\nيوسف عبد الكريم',
      repairs: [
        { repair: 'Exit sign', cost: '12.50' },
        { repair: 'Door closer', cost: '7.25' },
      ],
      isAccurate: true,
    },
    files: {
      photos: [await createPhotoFile(context, 'Yard.png')],
      reports: [await createPdfFile(context, '領収書 März.pdf')],
      signature: await createSignatureFile(context),
    },
  });
  const approval = { action: 'approve', comment: 'Book both repairs.' } as const;
  return decideStep('operations', await decideStep('manager', flow, approval));
}
