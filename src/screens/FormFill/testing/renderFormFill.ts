import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters, createLocalFile } from '@/platform/testing/fakeAdapters';
import { loadDrafts, saveDraft, useDraftsStore } from '@/stores/drafts';
import { unloadDrafts } from '@/testing/drafts';
import { createProfile } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { FormFillScreen } from '../FormFillScreen';

export const USER_ID = createProfile().id;

export function createField(type, label, overrides = {}) {
  return { type, label, key: label.toLowerCase(), required: false, ...overrides };
}

export const PURPOSE = createField('text', 'Purpose', { required: true });
export const RECEIPTS = createField('file', 'Receipts');
export const EXPENSES = createField('table', 'Expenses', {
  columns: [
    { key: 'item', label: 'Item', type: 'text' },
    { key: 'amount', label: 'Amount', type: 'number' },
  ],
});

export function createForm(fields, overrides = {}) {
  return {
    id: 'form-1',
    name: 'Expense claim',
    description: '',
    category: 'Finance',
    icon: 'receipt',
    isActive: true,
    version: 1,
    routeFieldKeys: [],
    fields,
    ...overrides,
  };
}

export function createRoute(...steps) {
  return {
    hasApprover: steps.length > 0,
    steps: steps.map(({ name, ...step }) => ({ approver: { id: name, name }, ...step })),
  };
}

export function getFlowId({ route }) {
  return route.split('/')[2];
}

function createRoutes(form) {
  const attachments = [];
  return {
    'GET /forms/*': form,
    'POST /flows/route-preview': createRoute({ name: 'Lena Weber' }, { name: 'Priya Nair' }),
    'PUT /flows/*': () => ({ status: 'draft', revision: 2, attachments }),
    'POST /flows/*/submit': (request) => ({ id: getFlowId(request), status: 'pending' }),
    'POST /attachments': ({ body }) => attachments.push({ id: body.get('id') }),
  };
}

beforeEach(unloadDrafts);

/** Opens a blank form of `fields`, or `draft` from the device, or `flowId` from the server. */
export async function renderFormFill(fields, { form, draft, flowId, routes, ...options } = {}) {
  if (draft) {
    await loadDrafts(USER_ID);
    await saveDraft(USER_ID, draft);
  }
  const result = await renderScreen(FormFillScreen, {
    params: { formId: 'form-1', flowId: flowId ?? draft?.id },
    routes: { ...createRoutes(createForm(fields, form)), ...routes },
    ...options,
  });
  // One round for the form and the draft, and one for the requests that the editor then starts.
  await flushTasks();
  await flushTasks();
  return result;
}

/** Runs the pending promises and the zero-delay timers in which queries notify their observers. */
export function flushTasks() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
}

export async function attachFiles({ filePicker }, ...fileOverrides) {
  const files = fileOverrides.map(createLocalFile);
  filePicker.pickDocuments.mockResolvedValueOnce({ status: 'picked', files });
  await pressButton('Files, for Receipts');
}

export async function submitAndGetValues(api) {
  await pressButton('Submit');
  return api.getRequests('PUT /flows/*').at(-1).body.values;
}

export function getLocalDrafts() {
  return Object.values(useDraftsStore.getState().drafts);
}

/** Returns a draft's upload, and adapters whose file store has its content. */
export async function createKeptUpload(overrides = {}) {
  const { uri: _uri, ...file } = createLocalFile();
  const upload = { id: 'file-1', fieldKey: 'receipts', isUploaded: false, ...file, ...overrides };
  const adapters = createFakeAdapters();
  await adapters.fileStore.keepFile(upload.id, createLocalFile());
  return { upload, adapters };
}
