import { fireEvent, screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  NETWORK_FAILURE,
  neverRespond,
  TIMEOUT_FAILURE,
} from '@/testing/fakeApi';
import { setOnline } from '@/testing/renderScreen';

import {
  createField,
  createForm,
  createRoute,
  EXPENSES,
  flushTasks,
  getFlowId,
  getLocalDrafts,
  pressButton,
  PURPOSE,
  renderFormFill,
  typeText,
} from './testing/renderFormFill';

const respondWithFlow = (status) => (request) => ({ id: getFlowId(request), status });

async function submitPurpose(routes) {
  const result = await renderFormFill([PURPOSE], { routes });
  typeText('Purpose', 'Team lunch');
  await pressButton('Submit');
  return result;
}

describe('loading', () => {
  it('shows a skeleton until the form arrives', async () => {
    await renderFormFill([], { routes: { 'GET /forms/*': neverRespond } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the form after Retry', async () => {
    const { api } = await renderFormFill([], { routes: { 'GET /forms/*': NETWORK_FAILURE } });
    api.setRoute('GET /forms/*', createForm([PURPOSE]));

    await pressButton('Retry');

    expect(await screen.findByLabelText('Purpose')).toBeOnTheScreen();
  });

  it('says that an unknown form is no longer available', async () => {
    await renderFormFill([], { routes: { 'GET /forms/*': createErrorResponse(404, 'not_found') } });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

describe('Submit', () => {
  it('opens the new flow', async () => {
    const { api, getCurrentRoute } = await submitPurpose();

    const flowId = getFlowId(api.getRequests('POST /flows/*/submit')[0]);
    expect(getCurrentRoute()).toMatchObject({ name: 'FlowDetail', params: { flowId } });
  });

  it('leaves no draft on the device', async () => {
    await submitPurpose();

    expect(getLocalDrafts()).toEqual([]);
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderFormFill([EXPENSES]);
    const button = screen.getByRole('button', { name: 'Submit' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushTasks();

    expect(api.getRequests('POST /flows/*/submit')).toHaveLength(1);
  });

  it('creates no flow while a required field is empty', async () => {
    const { api } = await renderFormFill([createField('date', 'Date', { required: true })]);

    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date to continue.');
    expect(api.getRequests('PUT /flows/*')).toEqual([]);
  });

  it('is disabled while offline', async () => {
    await renderFormFill([PURPOSE]);

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('is disabled for a retired form', async () => {
    await renderFormFill([PURPOSE], { form: { isActive: false } });

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText(/no longer in use/)).toBeOnTheScreen();
  });
});

describe('a refused submission', () => {
  it('shows a server error beside its field', async () => {
    const fields = { purpose: 'too_long' };

    await submitPurpose({
      'POST /flows/*/submit': createErrorResponse(422, 'invalid_values', { fields }),
    });

    expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
  });

  it('keeps the draft when nobody can approve', async () => {
    await submitPurpose({ 'POST /flows/*/submit': createErrorResponse(422, 'no_approver') });

    expect(screen.getByRole('alert')).toHaveTextContent(/Nobody can approve/);
    expect(getLocalDrafts()).toMatchObject([{ values: { purpose: 'Team lunch' } }]);
  });

  it('moves the answers to a version that was published meanwhile', async () => {
    const { api } = await renderFormFill([PURPOSE]);
    typeText('Purpose', 'Team lunch');
    api.setRoute('POST /flows/*/submit', createErrorResponse(409, 'form_changed'));
    api.setRoute('GET /forms/*', createForm([PURPOSE, EXPENSES], { version: 2 }));

    await pressButton('Submit');

    expect(await screen.findByText(/This form has changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Team lunch');
    expect(screen.getByLabelText('Amount, row 1')).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  it('opens the flow if the server committed the submission', async () => {
    const { getCurrentRoute } = await submitPurpose({
      'POST /flows/*/submit': TIMEOUT_FAILURE,
      'GET /flows/*': respondWithFlow('pending'),
    });

    expect(getCurrentRoute().name).toBe('FlowDetail');
  });

  it('keeps the answers if the result is unknown', async () => {
    await submitPurpose({
      'POST /flows/*/submit': TIMEOUT_FAILURE,
      'GET /flows/*': NETWORK_FAILURE,
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm/);
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Team lunch');
  });

  it('finds the same flow at the next attempt', async () => {
    const { api, getCurrentRoute } = await submitPurpose({
      'POST /flows/*/submit': TIMEOUT_FAILURE,
      'GET /flows/*': NETWORK_FAILURE,
    });
    api.setRoute('PUT /flows/*', createErrorResponse(409, 'already_submitted'));
    api.setRoute('GET /flows/*', respondWithFlow('pending'));

    await pressButton('Submit');

    const flowId = getFlowId(api.getRequests('POST /flows/*/submit')[0]);
    expect(getCurrentRoute()).toMatchObject({ name: 'FlowDetail', params: { flowId } });
  });
});

describe('the route preview', () => {
  function renderRoute(route, form) {
    return renderFormFill([EXPENSES], { form, routes: { 'POST /flows/route-preview': route } });
  }

  it('follows the typed total', async () => {
    await renderRoute(
      ({ body }) => {
        const skipReason = body.values.expenses[0].amount === '600.00' ? null : 'below_threshold';
        return createRoute({ name: 'Lena Weber' }, { name: 'Priya Nair', skipReason });
      },
      { routeFieldKeys: ['expenses'] },
    );
    await screen.findByText('Goes to Lena Weber');

    typeText('Amount, row 1', '600');

    expect(await screen.findByText('Goes to Lena Weber, then Priya Nair')).toBeOnTheScreen();
  });

  it('names the approver that a delegate acts for', async () => {
    await renderRoute(createRoute({ name: 'Sofia Lind', onBehalfOf: { name: 'Lena Weber' } }));

    expect(await screen.findByText('Goes to Sofia Lind (for Lena Weber)')).toBeOnTheScreen();
  });

  it('shortens a long chain', async () => {
    await renderRoute(createRoute(...[...'ABCDEF'].map((name) => ({ name }))));

    expect(await screen.findByText(/then D, then 2 more$/)).toBeOnTheScreen();
  });

  it('warns when nobody can approve', async () => {
    await renderRoute(createRoute());

    expect(await screen.findByText(/Nobody can approve this yet/)).toBeOnTheScreen();
  });
});
