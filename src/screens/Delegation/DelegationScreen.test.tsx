import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { freezeDate } from '@/screens/Leave/testing/leaveFactories';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { LENA, SOFIA } from '@/testing/people';
import { renderScreen, setOnline } from '@/testing/renderScreen';

import { DelegationScreen } from './DelegationScreen';

const DELEGATION = {
  id: 'delegation-1',
  delegator: LENA,
  delegate: SOFIA,
  start: '2020-03-09',
  end: '2020-03-13',
  isCurrent: true,
  leaveRequestId: null,
};

freezeDate();

function renderDelegation(overview = {}, routes = {}) {
  const defaults = {
    'GET /delegations': { outgoing: [], incoming: [], suggestedDelegate: LENA, ...overview },
    'GET /users': createPage([{ ...SOFIA, email: 'sofia@alder.example' }]),
    'POST /delegations': DELEGATION,
    'DELETE /delegations/*': null,
  };
  return renderScreen(DelegationScreen, { routes: { ...defaults, ...routes } });
}

async function pressDay(day: number) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`day ${day} March`)));
}

it('saves the suggested delegate for the chosen dates', async () => {
  const { api } = await renderDelegation();
  await pressDay(16);
  await pressDay(20);

  await pressControl('button', 'Save delegation');

  await screen.findByText('Delegation saved');
  expect(api.getRequests('POST /delegations')).toMatchObject([
    { body: { delegateId: LENA.id, start: '2020-03-16', end: '2020-03-20' } },
  ]);
});

it('replaces the suggestion with a chosen colleague', async () => {
  await renderDelegation();
  await pressDay(16);

  await pressControl('button', 'Delegate');
  await pressControl('radio', /Sofia Lind/);

  expect(await screen.findByText('Sofia Lind decides for you: 16 Mar')).toBeOnTheScreen();
});

it('explains a refusal and keeps the dates', async () => {
  const refusal = createErrorResponse(409, 'delegation_loop', { details: { name: LENA.name } });
  await renderDelegation({}, { 'POST /delegations': refusal });
  await pressDay(16);

  await pressControl('button', 'Save delegation');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Lena Weber’s requests come to you/);
  expect(screen.getByLabelText('Monday 16 March 2020, Selected')).toBeOnTheScreen();
});

it('ends a delegation after a confirmation', async () => {
  const { api } = await renderDelegation({ outgoing: [DELEGATION] });

  await pressControl('button', 'End delegation to Sofia Lind, 9 – 13 Mar');
  await pressControl('button', /^End delegation$/);

  await waitFor(() => expect(api.getRequests('DELETE /delegations/delegation-1')).toHaveLength(1));
});

it('lists an incoming delegation without a way to end it', async () => {
  await renderDelegation({ incoming: [DELEGATION] });

  expect(await screen.findByRole('heading', { name: 'You’re covering for' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /End delegation/ })).toBeNull();
});

it('disables Save while offline', async () => {
  await renderDelegation();
  await pressDay(16);

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Save delegation' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
