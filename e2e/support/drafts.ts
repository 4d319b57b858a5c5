import type { Page } from '@playwright/test';

import type { FlowDetail } from '../../src/services/generated';
import { getButton } from './controls';
import { signInToApi } from './server';

/** Saves the open form, then changes its draft from another device. */
export async function changeDraftElsewhere(page: Page, changedValues: object): Promise<void> {
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getButton(page, 'Save draft').click();
  const { id, formId, values }: FlowDetail = await (await saveResponse).json();
  const api = await signInToApi('employee');
  await api.put(`/flows/${id}`, { formId, values: { ...values, ...changedValues } });
}
