import { screen, waitFor } from '@testing-library/react-native';

import { createDraft } from '@/testing/drafts';
import { createErrorResponse } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';

import {
  attachFiles,
  getLocalDrafts,
  pressButton,
  PURPOSE,
  RECEIPTS,
  renderFormFill,
  typeText,
} from './testing/renderFormFill';

const CONFLICT_MESSAGE = 'This draft was changed on another device.';
const OTHER_VERSION = createDraft({
  status: 'draft',
  revision: 3,
  values: { purpose: 'Taxi' },
  attachments: [],
  updatedAt: '2027-03-05T10:00:00Z',
});

/** Opens "Team lunch", based on revision 2, while the server has "Taxi" at revision 3. */
function renderStaleDraft() {
  const routes = {
    'GET /flows/*': OTHER_VERSION,
    'PUT /flows/*': ({ body }) =>
      body.baseRevision < OTHER_VERSION.revision
        ? createErrorResponse(409, 'draft_changed')
        : { ...OTHER_VERSION, revision: 4 },
  };
  return renderFormFill([PURPOSE, RECEIPTS], { draft: createDraft({ baseRevision: 2 }), routes });
}

async function chooseVersion(buttonName) {
  await pressControl('button', 'Compare');
  await pressControl('button', buttonName);
}

it('bases each save on the revision of the previous one', async () => {
  const { api } = await renderFormFill([PURPOSE]);

  await pressButton('Save draft');
  await pressButton('Save draft');

  expect(api.getRequests('PUT /flows/*').map(({ body }) => body.baseRevision)).toEqual([0, 2]);
});

it('reports a refused save and keeps the typed values on the device', async () => {
  await renderStaleDraft();
  typeText('Purpose', 'Team dinner');

  await pressButton('Save draft');

  expect(await screen.findByRole('alert')).toHaveTextContent(CONFLICT_MESSAGE);
  expect(getLocalDrafts()).toMatchObject([{ title: 'Team dinner', isSynced: false }]);
});

it('does not submit until a version is chosen', async () => {
  const { api } = await renderStaleDraft();

  await pressButton('Submit');

  await screen.findByText('Choose a version before you submit');
  expect(api.getRequests('POST /flows/*/submit')).toEqual([]);
});

it('shows both answers of each field that differs', async () => {
  await renderStaleDraft();
  await pressButton('Save draft');

  await pressControl('button', 'Compare');

  expect(await screen.findByText('Taxi')).toBeOnTheScreen();
  expect(screen.getByText('Team lunch')).toBeOnTheScreen();
  expect(screen.getAllByText('Other device')).toHaveLength(1);
});

describe('keeping this phone’s version', () => {
  it('saves it over the revision that the user saw', async () => {
    const { api } = await renderStaleDraft();
    await pressButton('Save draft');

    await chooseVersion('Keep this phone’s version');

    await screen.findByText('Saved to My flows');
    expect(api.getRequests('PUT /flows/*').at(-1).body).toMatchObject({
      baseRevision: 3,
      values: { purpose: 'Team lunch' },
    });
  });

  it('retries the upload that the conflict stopped', async () => {
    const { api, adapters } = await renderStaleDraft();
    await attachFiles(adapters, {});

    await chooseVersion('Keep this phone’s version');

    await waitFor(() => expect(api.getRequests('POST /attachments')).not.toEqual([]));
  });
});

describe('taking the other version', () => {
  beforeEach(async () => {
    await renderStaleDraft();
    await pressButton('Save draft');
  });

  it('shows it in the form', async () => {
    await chooseVersion('Use the other version');

    await waitFor(() => expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Taxi'));
    expect(screen.queryByText(CONFLICT_MESSAGE)).toBeNull();
  });

  it('replaces the device’s copy', async () => {
    await chooseVersion('Use the other version');

    await screen.findByDisplayValue('Taxi');
    expect(getLocalDrafts()).toMatchObject([{ values: { purpose: 'Taxi' }, baseRevision: 3 }]);
  });
});
