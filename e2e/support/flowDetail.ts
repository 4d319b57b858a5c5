import { expect, type BrowserContext, type Page } from '@playwright/test';

import type { FlowDetail } from '../../src/services/generated';
import type { AccountKey } from './accounts';
import { getButton, getSheet, getVisibleText } from './controls';
import { decideStep, submitExpenseClaim, submitFlow, type TestFile } from './flows';
import { createPdfFile, createPhotoFile, createSignatureFile } from './sampleFiles';
import { signInToApi } from './server';
import { signIn } from './signIn';

export async function openFlowAs(page: Page, account: AccountKey, flow: FlowDetail): Promise<void> {
  await signIn(page, account);
  await page.goto(`/flows/${flow.id}`);
  await expect(getVisibleText(page, `#${flow.number}`)).toBeVisible();
}

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(getSheet(page), name).click();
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
