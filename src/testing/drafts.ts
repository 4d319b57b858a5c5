import { useDraftsStore } from '@/stores/drafts';

export function createDraft(overrides = {}) {
  return {
    id: 'draft-1',
    formId: 'form-1',
    formVersion: 1,
    formName: 'Expense claim',
    formIcon: 'receipt',
    title: 'Team lunch',
    totalAmount: null,
    values: { purpose: 'Team lunch' },
    uploads: [],
    updatedAt: '2027-03-04T10:00:00.000Z',
    isSynced: false,
    baseRevision: 0,
    ...overrides,
  };
}

/** Empties the in-memory drafts, as a restart of the app does. */
export function unloadDrafts() {
  useDraftsStore.setState(useDraftsStore.getInitialState());
}
