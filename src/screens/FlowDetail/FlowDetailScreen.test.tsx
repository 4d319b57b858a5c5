import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, neverRespond } from '@/testing/fakeApi';
import {
  createAttachment,
  createCompletedFlow,
  createPendingFlow,
  createSingleField,
  createStep,
} from '@/testing/flowDetailFactories';
import { DANIEL, LENA, MAYA } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';

import { FlowDetailScreen } from './FlowDetailScreen';
import { pressButton, renderFlowDetail } from './testing/renderFlowDetail';

function renderWithResponse(response) {
  return renderScreen(FlowDetailScreen, {
    params: { flowId: 'flow-1' },
    routes: { 'GET /flows/*': response },
  });
}

function renderField(field, value, overrides = {}) {
  return renderFlowDetail(createPendingFlow({ ...createSingleField(field, value), ...overrides }));
}

function createTable(...types) {
  const columns = types.map((type, index) => ({
    type,
    key: `c${index}`,
    label: `Column ${index}`,
  }));
  return { type: 'table', columns };
}

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await renderWithResponse(neverRespond);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the flow on Retry after an error', async () => {
    const { api } = await renderWithResponse(createErrorResponse(500, 'server_error'));
    await screen.findByRole('button', { name: 'Retry' });
    api.setRoute('GET /flows/*', createPendingFlow());

    await pressButton('Retry');

    expect(await screen.findByText('Client workshop')).toBeOnTheScreen();
  });

  it('hides a cached flow that the user may no longer see', async () => {
    const { api, queryClient } = await renderFlowDetail(createPendingFlow());
    api.setRoute('GET /flows/*', createErrorResponse(404, 'not_found'));

    await queryClient.invalidateQueries();

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Client workshop')).toBeNull();
  });

  it('opens a draft in the form', async () => {
    const { getCurrentRoute } = await renderWithResponse(createPendingFlow({ status: 'draft' }));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'FormFill',
        params: { formId: 'form-1', flowId: 'flow-1' },
      }),
    );
  });
});

describe('values', () => {
  it.each([
    ['text', 'R&D <pilot>', 'R&D <pilot>'],
    ['longtext', 'First line\nSecond line', 'First line\nSecond line'],
    ['number', '123456789012345.123456', '123,456,789,012,345.123456'],
    ['number', '0', '0'],
    ['email', 'sales@example.test', 'sales@example.test'],
    ['date', '2027-06-14', '14 Jun 2027'],
    ['time', '09:05', '09:05'],
    ['dropdown', 'Sales', 'Sales'],
    ['multiselect', ['Train', 'Hotel'], 'Train, Hotel'],
    ['checkbox', true, 'Yes'],
    ['checkbox', undefined, 'No'],
  ])('shows the %s value %j as %j', async (type, value, expectedText) => {
    await renderField({ type }, value);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a rating as stars', async () => {
    await renderField({ type: 'rating' }, 4);

    expect(screen.getByRole('img', { name: /4 .*of 5/ })).toBeOnTheScreen();
  });

  it('omits an empty field', async () => {
    await renderField({ type: 'date' }, null);

    expect(screen.queryByText('Field')).toBeNull();
  });

  it.each(['file', 'image', 'signature'])('opens an attachment of a %s field', async (type) => {
    const attachment = createAttachment({ name: 'Scan.png', mimeType: 'image/png' });
    const value = type === 'signature' ? attachment.id : [attachment.id];
    const { getCurrentRoute } = await renderField({ type }, value, { attachments: [attachment] });

    await pressButton('Open Scan.png');

    expect(getCurrentRoute()).toMatchObject({
      name: 'AttachmentViewer',
      params: { attachment: { id: attachment.id } },
    });
  });
});

describe('tables', () => {
  const rows = Array.from({ length: 500 }, (_, index) => ({ c0: `Item ${index + 1}`, c1: '0.1' }));

  it('totals all rows of a table that shows only its first ten', async () => {
    await renderField(createTable('text', 'number'), rows);

    expect(screen.getAllByText(/^Item/)).toHaveLength(10);
    expect(screen.getByText('50.00')).toBeOnTheScreen();
  });

  it('shows 50 more rows on request', async () => {
    await renderField(createTable('text', 'number'), rows);

    await pressButton(/^Show more/);

    expect(screen.getAllByText(/^Item/)).toHaveLength(60);
  });

  it('shows each row of a six-column table as a card', async () => {
    await renderField(
      createTable('text', 'number', 'text', 'text', 'text', 'text'),
      rows.slice(0, 2),
    );

    expect(screen.getByText('Row 2')).toBeOnTheScreen();
  });

  it('names the column of each total when there are several', async () => {
    await renderField(createTable('number', 'number'), [{ c0: '1', c1: '2' }]);

    expect(screen.getAllByText(/^Total · Column [01]$/)).toHaveLength(2);
  });
});

describe('timeline', () => {
  const reassignment = {
    actor: LENA,
    fromUser: LENA,
    toUser: MAYA,
    comment: null,
    createdAt: '2020-03-05T12:00:00Z',
  };

  it.each([
    [{}, 'You'],
    [{ status: 'approved', comment: 'Agreed in advance.' }, 'Agreed in advance.'],
    [{ onBehalfOf: LENA }, 'On behalf of Lena Weber'],
    [
      { status: 'skipped', approver: null, skipReason: 'no_manager' },
      'The requester has no manager',
    ],
    [
      { status: 'skipped', skipReason: 'below_threshold', threshold: '5000' },
      'Only needed above 5,000',
    ],
    [
      { routingReason: 'initiator_to_manager', replacedApprover: DANIEL },
      /Daniel Reyes can’t approve/,
    ],
    [{ reassignments: [reassignment] }, /^Lena Weber reassigned this to Maya Okafor/],
    [
      { reassignments: [{ ...reassignment, actor: DANIEL }] },
      /^Daniel Reyes reassigned this from Lena/,
    ],
  ])('describes step %# as %s', async (step, expectedText) => {
    await renderFlowDetail(createPendingFlow({ steps: [createStep(step)] }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('repeats the reason for a rejection above the values', async () => {
    const steps = [createStep({ status: 'declined', approver: LENA, comment: 'No receipt.' })];

    await renderFlowDetail(createCompletedFlow({ status: 'rejected', steps }));

    expect(screen.getByText('Lena Weber declined this: No receipt.')).toBeOnTheScreen();
  });
});

it('opens the flow that this one was copied from', async () => {
  const sourceFlow = { id: 'flow-0', number: 1001, canOpen: true };
  const { getCurrentRoute } = await renderFlowDetail(createPendingFlow({ sourceFlow }));

  await pressButton('View');

  expect(getCurrentRoute()).toMatchObject({ name: 'FlowDetail', params: { flowId: 'flow-0' } });
});
